// Takes the README's pictures from the sample collection.
import './build.mjs';
import { chromium } from '@playwright/test';
import { serve } from '../bin/serve.mjs';
import { findBrowser } from './browser.mjs';

const PORT = 8645;

await serve(PORT);
const browser = await chromium.launch({ executablePath: findBrowser() });

/** One picture after each visit: the name of a tab, or the start of a tile's name. */
async function tour(options, visits) {
  const page = await browser.newPage({ ...options, locale: 'en-US' });
  await page.goto(`http://localhost:${PORT}`);
  await page.getByRole('button', { name: 'Try a sample collection' }).click();
  await page.getByRole('link', { name: /^Spring head/ }).waitFor();
  await page.addStyleTag({ content: '[aria-label="Sample collection"] { display: none }' });
  const pictures = [];
  for (const names of visits) {
    for (const name of names)
      await page
        .getByRole('link', { name: new RegExp(`^${name}`) })
        .first()
        .click();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1500);
    pictures.push(await page.screenshot());
  }
  return pictures;
}

async function sideBySide(path, pictures) {
  const page = await browser.newPage({ viewport: { width: 1600, height: 100 } });
  const images = pictures.map(
    (png) =>
      `<img src="data:image/png;base64,${png.toString('base64')}" style="flex:1;min-width:0;border-radius:20px">`,
  );
  await page.setContent(
    `<body style="display:flex;align-items:start;gap:20px;margin:20px;background:#E8DFDB">${images.join('')}`,
  );
  await page.screenshot({ path, fullPage: true, quality: 88 });
}

const phone = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 2 };
const desktop = { viewport: { width: 1280, height: 800 } };
await sideBySide('docs/images/phone.jpg', [
  ...(await tour(phone, [[], ['Waiting'], ['Finance'], ['OC Album', 'Hana']])),
  ...(await tour({ ...phone, colorScheme: 'dark' }, [['Winter sleeping head']])),
]);
await sideBySide('docs/images/desktop.jpg', [
  ...(await tour(desktop, [[]])),
  ...(await tour({ ...desktop, colorScheme: 'dark' }, [['Finance']])),
]);
await browser.close();
process.exit();
