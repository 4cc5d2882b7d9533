// Takes the pictures of the README and the manual from the sample collection.
import './build.mjs';
import { chromium } from '@playwright/test';
import { serve } from '../bin/serve.mjs';
import { findBrowser } from './browser.mjs';

const PORT = Number(process.env.TEST_PORT ?? 8645);
const PHONE = { viewport: { width: 412, height: 915 }, deviceScaleFactor: 2 };
const DESKTOP = { viewport: { width: 1280, height: 800 } };
const dark = (device) => ({ ...device, colorScheme: 'dark' });

await serve(PORT);
const browser = await chromium.launch({ executablePath: findBrowser() });

const first = (page, role, name) => page.getByRole(role, { name: new RegExp(`^${name}`) }).first();
const open = (name) => (page) => first(page, 'link', name).click();
const press = (name) => (page) => first(page, 'button', name).click();
const choose = (name) => (page) => first(page, 'radio', name).click();
const type = (name, text) => (page) => first(page, 'textbox', name).fill(text);
const search = (text) => (page) => page.getByRole('searchbox').fill(text);
const scrollTo = (name) => (page) =>
  first(page, 'heading', name).evaluate((heading) => {
    heading.style.scrollMarginTop = '88px';
    heading.scrollIntoView();
  });
const item = (name) => [search(name), open(name)];
const hana = [open('OC Album'), open('Hana')];

/** The screen that some steps lead to, from the sample's Gallery. */
async function picture(device, ...steps) {
  const page = await browser.newPage({ ...device, locale: 'en-US' });
  await page.goto(`http://localhost:${PORT}`);
  await press('Try a sample collection')(page);
  await page.getByRole('region', { name: 'Sample collection' }).waitFor();
  await page.addStyleTag({ content: '[aria-label="Sample collection"] { display: none }' });
  for (const step of steps.flat()) await step(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
  const png = await page.screenshot();
  await page.close();
  return png;
}

async function sideBySide(name, width, pictures) {
  const images = (await Promise.all(pictures)).map(
    (png) =>
      `<img src="data:image/png;base64,${png.toString('base64')}" style="flex:1;min-width:0;border-radius:20px">`,
  );
  const page = await browser.newPage({ viewport: { width, height: 100 } });
  await page.setContent(
    `<body style="display:flex;align-items:start;gap:20px;margin:20px;background:#E8DFDB">${images.join('')}`,
  );
  await page.screenshot({ path: `docs/images/${name}.jpg`, fullPage: true, quality: 80 });
  await page.close();
}

await sideBySide('phone', 1600, [
  picture(PHONE),
  picture(PHONE, open('Journal')),
  picture(PHONE, hana),
  picture(PHONE, open('Waiting')),
  picture(dark(PHONE), item('Winter sleeping head')),
]);
await sideBySide('desktop', 1600, [picture(DESKTOP), picture(dark(DESKTOP), open('Finance'))]);
await sideBySide('guide', 1000, [
  picture(PHONE, press('Add item'), type('Name', 'Lilac braids'), choose('Wig')),
  picture(PHONE, search('MSD')),
  picture(PHONE, press('More')),
]);
await sideBySide('payments', 1000, [
  picture(PHONE, item('Autumn head'), scrollTo('Purchase')),
  picture(PHONE, item('Stella · Wig'), open('Stella Its share')),
  picture(PHONE, open('Waiting')),
]);
await sideBySide('characters', 1000, [
  picture(PHONE, open('OC Album')),
  picture(PHONE, hana, scrollTo('Parts')),
  picture(PHONE, item('Spring head'), scrollTo('What fits')),
]);
await sideBySide('journal', 1000, [
  picture(PHONE, open('Journal'), search('picnic')),
  picture(PHONE, hana, press('New look')),
  picture(PHONE, hana, press('Make a card')),
]);
await browser.close();
process.exit();
