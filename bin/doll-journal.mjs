#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import open from 'open';
import { serve } from './serve.mjs';

const HELP = `Serves Doll Journal to this computer only, and opens it in your browser.

Usage: doll-journal [--port <number>] [--no-open]

  --port <number>  The port. By default $PORT, or else 8642.
                   The browser keeps a separate journal for each port.
  --no-open        Do not open the browser.
  --version        Print the version.
  --help           Print this text.`;

async function main() {
  const flag = { type: 'boolean' };
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: process.env.PORT || '8642' },
      'no-open': flag,
      help: flag,
      version: flag,
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version)
    return console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version);

  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port < 1 || port > 65535) {
    throw new Error(`"${values.port}" is not a port. Give a number from 1 to 65535.`);
  }
  await serve(port);
  const address = `http://localhost:${port}`;
  console.log(`Doll Journal is at ${address}. Press Ctrl+C to stop.`);
  // Where no browser opens, the address above is enough.
  if (!values['no-open'] && !process.env.CI) await open(address).catch(() => {});
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
