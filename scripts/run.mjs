import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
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

/** Runs a command, and the others beside it in the processor time that it leaves. */
export async function runSideBySide(first, ...others) {
  const start = (command) => once(spawn(command, IN_SHELL), 'close').then(([status]) => [command, status]);
  const running = start(first);
  // What starts from here on inherits this.
  setPriority(constants.priority.PRIORITY_LOW);
  for (const [command, status] of await Promise.all([running, ...others.map(start)])) check(command, status);
}
