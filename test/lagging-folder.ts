import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Folder } from '@/platform/files/types';
import { plainFolder } from './backups';

const FATES = ['late', 'half', 'whole'] as const;

/** One device's view of a synced folder. While it lags, what others write arrives late, half or whole. */
export function laggingView(shared: { path: string }) {
  let fates: Map<string, (typeof FATES)[number]> | null = null;
  let turn = 0;

  function viewOf(path: string): Folder {
    const real = plainFolder(path);
    function fateOf(name: string) {
      const file = join(path, name);
      if (fates && !fates.has(file)) fates.set(file, pickFate(name));
      return fates?.get(file) ?? 'whole';
    }
    const own = (name: string) => fates?.set(join(path, name), 'whole');
    return {
      ...real,
      list: async () => (await real.list()).filter((name) => fateOf(name) !== 'late'),
      async open(name) {
        if (fateOf(name) === 'late') throw new Error(`${name} has not arrived`);
        const file = await real.open(name);
        const size = fateOf(name) === 'half' ? file.size >> 1 : file.size;
        return {
          ...file,
          size,
          read: (offset, length) => file.read(offset, Math.min(length, size - offset)),
        };
      },
      put: (file) => (own(file.name), real.put(file)),
      write: (name, content) => (own(name), real.write(name, content)),
      subfolder: (name) => real.subfolder(name).then(() => viewOf(join(path, name))),
    };
  }

  // By sort of file and not by name, which is random, so that a seed tells the same story again.
  const pickFate = (name: string) =>
    FATES[Math.floor(turn / 3 ** ['.zip', 'json', '.jpg'].indexOf(name.slice(-4))) % 3] ?? 'whole';

  return {
    folder: viewOf(shared.path),
    isLagging: () => fates !== null,
    /** `how` decides each sort of file's fate. Null lets everything arrive. */
    async lag(how: number | null) {
      const present = await readdir(shared.path, { recursive: true });
      fates = how === null ? null : new Map(present.map((name) => [join(shared.path, name), 'whole']));
      turn = how ?? 0;
    },
  };
}
