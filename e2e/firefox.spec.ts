import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from '@playwright/test';
import type { Browser, BrowserContext, Page } from 'puppeteer-core';
import { control, press, startFirefox, upload, waitForInstall, waitForText } from './support/firefox';

const photoWidth = (page: Page) =>
  page.evaluate(() => document.querySelector<HTMLImageElement>('main img[src^="blob:"]')?.naturalWidth);

test('in Firefox an item and its photo outlast a restart, and return from a backup', async ({ baseURL }, {
  outputDir,
}) => {
  const [profile, downloads] = [join(outputDir, 'profile'), join(outputDir, 'downloads')];
  mkdirSync(profile, { recursive: true });
  mkdirSync(downloads);
  const faults: unknown[] = [];
  async function open(browser: Browser | BrowserContext, path: string) {
    const page = await browser.newPage();
    page.on('pageerror', (error) => faults.push(error));
    await page.goto(baseURL + path);
    await waitForInstall(page);
    return page;
  }
  async function expectItem(page: Page) {
    await waitForText(page, 'Spring head');
    await expect.poll(() => photoWidth(page)).toBe(192);
  }

  let firefox = await startFirefox(profile, downloads);
  try {
    let page = await open(firefox, '/');
    await press(page, 'Add item');
    await control(page, 'Name').fill('Spring head');
    await press(page, 'Head');
    await upload(page, 'Add photos', resolve('public/icon-192.png'));
    await control(page, 'Photos: photo 1 of 1').wait();
    await press(page, 'Save');
    await control(page, 'Edit').wait();

    await firefox.close();
    firefox = await startFirefox(profile, downloads);
    page = await open(firefox, '/');
    await expectItem(page);

    await press(page, 'Settings');
    await press(page, 'Back up now');
    await waitForText(page, 'Backup made');
    await press(page, 'Save backup as file');
    // A download that is under way has a second file beside it.
    await expect.poll(() => readdirSync(downloads)).toEqual([expect.stringMatching(/\.zip$/)]);

    // A context has storage of its own, as another computer would.
    page = await open(await firefox.createBrowserContext(), '/settings');
    await upload(page, 'Restore from file', join(downloads, readdirSync(downloads)[0]!));
    await press(page, 'Restore');
    await waitForText(page, 'Backup restored');
    await page.goto(baseURL!);
    await expectItem(page);
    expect(faults).toEqual([]);
  } finally {
    await firefox.close();
    rmSync(profile, { recursive: true });
  }
});
