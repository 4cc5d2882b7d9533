// As node:fs/promises, whose trips to other threads cost more than the work on a test's small files.
import * as fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';

/** Answers in a later turn, so that other work can still come between. */
const later =
  <Parameters extends unknown[], Result>(work: (...parameters: Parameters) => Result) =>
  (...parameters: Parameters) =>
    setImmediate().then(() => work(...parameters));

export const appendFile = later(fs.appendFileSync);
export const copyFile = later(fs.copyFileSync);
export const mkdir = later(fs.mkdirSync);
export const readdir = later((path: string) => fs.readdirSync(path));
export const readFile = later((path: string) => fs.readFileSync(path));
export const rm = later(fs.rmSync);
export const stat = later((path: string) => fs.statSync(path));
export const writeFile = later(fs.writeFileSync);
