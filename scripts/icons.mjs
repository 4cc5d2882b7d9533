// Draws the app's icons from the same head as the Gallery's drawings. Run it after changing that drawing.
import './run.mjs';
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import ts from 'typescript';
import { findBrowser } from './browser.mjs';

const asModule = (source) => `data:text/javascript,${encodeURIComponent(source)}`;
const compiled = (name) =>
  ts.transpile(readFileSync(`src/components/drawings/${name}.ts`, 'utf8'), {
    module: 'esnext',
    target: 'esnext',
  });

const looks = asModule(compiled('looks'));
const { CLOTH, EYES, HAIR, SKIN } = await import(looks);
const { drawingSvg, svgAddress } = await import(
  asModule(compiled('shapes').replace("'./looks'", JSON.stringify(looks)))
);
const head = svgAddress(
  drawingSvg('head', {
    hair: HAIR.chestnut,
    skin: SKIN.normal,
    eyes: EYES.jade,
    cloth: CLOTH.rose,
    style: 2,
  }),
);

const ICONS = [
  { path: 'assets/icon.png', side: 1024, scale: 1, ground: '#F8E6EC' },
  { path: 'assets/mark.png', side: 1024, scale: 0.64 },
  { path: 'assets/notification.png', side: 96, scale: 1.15, filter: 'brightness(0) invert(1)' },
  { path: 'public/icon-192.png', side: 192, scale: 1, ground: '#F8E6EC' },
  { path: 'public/icon-512.png', side: 512, scale: 0.84, ground: '#F8E6EC' },
];

const browser = await chromium.launch({ executablePath: findBrowser() });
for (const { path, side, scale, ground = 'none', filter = 'none' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${ground}"><img src="${head}" style="width:100%;scale:${scale};translate:0 2%;filter:${filter}">`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
