import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { fromRoot } from './paths';

/** Runs the Expo CLI offline and returns what it printed. A failure carries its error output. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [fromRoot('node_modules/expo/bin/cli'), ...args],
    {
      cwd: fromRoot('mobile'),
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
      maxBuffer: 64 * 1024 * 1024,
    },
  );
  return stdout;
}
