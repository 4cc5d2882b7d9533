import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });

function check(command, status) {
  if (status === 0) return;
  console.error(`\nFailed: ${command}`);
  process.exit(status ?? 1);
}

const IN_SHELL = { shell: true, stdio: 'inherit' };

/** Runs a command in the project's root, and ends this process if it fails. */
export const run = (command) => check(command, spawnSync(command, IN_SHELL).status);

export async function runSideBySide(...commands) {
  const ends = await Promise.all(commands.map((command) => once(spawn(command, IN_SHELL), 'close')));
  ends.forEach(([status], index) => check(commands[index], status));
}
