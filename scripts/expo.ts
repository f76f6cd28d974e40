import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { fromRoot } from './paths';

export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli');
export const EXPO_SETTINGS = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs the Expo CLI offline and returns what it printed. A failure carries its error output. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: fromRoot('mobile'),
    env: { ...process.env, ...EXPO_SETTINGS, ...env },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
