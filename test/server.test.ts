import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { temporaryFolder } from './temporary';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

it('answers a senseless range or address with the page, and goes on serving', async () => {
  const page = 'The journal. '.repeat(100);
  const folder = temporaryFolder();
  cpSync('bin', join(folder, 'bin'), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  mkdirSync(join(folder, 'dist'));
  writeFileSync(join(folder, 'dist/index.html'), page);
  const port = await freePort();
  const server = spawn('node', [join(folder, 'bin/doll-journal.mjs'), '--no-open', `--port=${port}`]);
  try {
    await once(server.stdout, 'data');
    for (const [path, range] of [
      ['/', 'bytes=500-100'],
      ['/', 'bytes=5--1'],
      ['/%', 'pages'],
    ]) {
      const [response] = await once(
        get({ host: '127.0.0.1', port, path, headers: { range }, agent: false }),
        'response',
      );
      expect([response.statusCode, await text(response)]).toEqual([200, page]);
    }
  } finally {
    server.kill();
  }
});
