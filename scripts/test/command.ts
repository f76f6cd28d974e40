import { spawn } from 'node:child_process';
import { EXPO_SETTINGS } from '../expo';
import { root } from '../paths';

/** Runs a shell command in the repository with its output shown, and says whether it succeeded. */
export function succeeds(command: string, env: NodeJS.ProcessEnv = {}): Promise<boolean> {
  const child = spawn(command, {
    cwd: root,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_SETTINGS, ...env },
  });
  return new Promise((resolve) => child.on('close', (status) => resolve(status === 0)));
}
