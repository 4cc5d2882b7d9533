import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { BrowserContext, Page } from '@playwright/test';
import { test as base, watch } from './test';

/** Each file of SQLite's pool starts with a sector that names it. The database's own header follows. */
export const SECTOR = 4096;

/** A browser whose profile is on the disk, so that it can be closed, tampered with and started again. */
export interface Profile {
  /** Closes the browser if it runs, and starts it on an empty page. */
  start(): Promise<Page>;
  close(): Promise<void>;
  /** The paths of the app's private files. */
  files(): string[];
  databasePath(): string;
}

export const test = base.extend<{ profile: Profile }>({
  async profile({ playwright, launchOptions, baseURL, viewport, locale, faults }, run, testInfo) {
    const folder = testInfo.outputPath('profile');
    let context: BrowserContext | undefined;
    const close = async () => context?.close();
    const files = () =>
      readdirSync(join(folder, 'Default', 'File System'), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && /^\d{8}$/.test(entry.name))
        .map((entry) => join(entry.parentPath, entry.name));
    await run({
      close,
      files,
      databasePath: () => files().find((path) => readFileSync(path).indexOf('/journal.db\0') === 0)!,
      async start() {
        await close();
        context = await playwright.chromium.launchPersistentContext(folder, {
          ...launchOptions,
          baseURL,
          viewport,
          locale,
          serviceWorkers: 'block',
        });
        watch(context, faults);
        // A page of the app's origin that leaves its files free.
        await context.route('/blank', (route) =>
          route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
        );
        const page = context.pages()[0]!;
        await page.goto('/blank');
        return page;
      },
    });
    await close();
    rmSync(folder, { recursive: true });
  },
});

/** From a blank page: lays the frozen journal and photos of version 1 where that version kept them. */
export async function installVersion1(page: Page, change = (database: Buffer) => database): Promise<void> {
  const fixtures = 'test/fixtures/version-1';
  const sector = Buffer.alloc(SECTOR);
  sector.write('/journal.db');
  // The flags and the checksum.
  sector.write('00000106c6547e11f86d739a', 512, 'hex');
  const database = change(gunzipSync(readFileSync(`${fixtures}/journal.db.gz`)));
  const photos = readdirSync(`${fixtures}/photos`).map(
    (name) => [name.replace('.jpg', ''), readFileSync(`${fixtures}/photos/${name}`, 'base64')] as const,
  );
  await page.evaluate(
    async (stored) => {
      const bytesOf = (base64: string) => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
      const writer = await (await pool.getFileHandle('first', { create: true })).createWritable();
      await writer.write(bytesOf(stored.database));
      await writer.close();
      const opening = indexedDB.open('photos', 1);
      opening.onupgradeneeded = () => {
        opening.result.createObjectStore('thumbnail');
        const store = opening.result.createObjectStore('full');
        for (const [id, jpeg] of stored.photos)
          store.put(new Blob([bytesOf(jpeg)], { type: 'image/jpeg' }), id);
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.close();
    },
    { database: Buffer.concat([sector, database]).toString('base64'), photos },
  );
}
