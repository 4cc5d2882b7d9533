import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const INTRODUCTION = `Doll Journal contains the libraries below, each under its own licence.
The source of each is in the npm package of that name and version, and at the address given.

libheif-js contains libheif and libde265 (LGPL-3.0, https://github.com/strukturag).
expo-sqlite contains SQLite (public domain) and wa-sqlite (MIT, copyright 2021 Roy T. Hashimoto).`;
const NOTICE_FILE = /^(licen[cs]e|copying|notice)/i;
const PACKAGE = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)\/(.*)$/;

const noticesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
    .map(({ name }) => join(folder, name));

function describe(root, folders) {
  const { name, version, license, repository, homepage } = JSON.parse(readFileSync(`${root}/package.json`));
  const texts = [...folders].flatMap(noticesIn).map((file) => readFileSync(file, 'utf8').trim());
  const heading = [`${name} ${version} (${license})`, repository?.url ?? repository ?? homepage];
  return [heading.join('\n'), ...new Set(texts)].join('\n\n');
}

/** The notices of the packages that these files are from, with those of any part that has its own. */
export function licencesOf(files) {
  const packages = new Map();
  for (const file of files) {
    const [, root, path] = PACKAGE.exec(file) ?? [];
    if (!root) continue;
    const steps = path.split('/');
    const folders = steps.map((_, depth) => join(root, ...steps.slice(0, depth)));
    packages.set(root, new Set([...(packages.get(root) ?? []), ...folders]));
  }
  const sections = [...packages.keys()].sort().map((root) => describe(root, packages.get(root)));
  return [INTRODUCTION, ...sections].join(`\n\n${'='.repeat(80)}\n`);
}
