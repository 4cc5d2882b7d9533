import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { findCutOff, findKeyboardFaults } from './audits';
import { expect } from './test';

const CONDITIONS = [
  { name: 'light, at 320 px', colorScheme: 'light', width: 320, text: '100%' },
  { name: 'dark, with 200% text', colorScheme: 'dark', width: 390, text: '200%' },
] as const;

export async function violationsOn(page: Page) {
  // The builder would send and compile axe twice for each audit.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'undefined' : undefined;
  // The app has no frames, so axe needs no second page to gather their results in.
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Audits what is shown now, and leaves the page in the last of the conditions. */
export async function inspect(stop: string, page: Page) {
  for (const { name, colorScheme, width, text } of CONDITIONS) {
    await page.emulateMedia({ colorScheme });
    // Tall, since axe judges the contrast only of what is in view.
    await page.setViewportSize({ width, height: 1600 });
    await page.evaluate((size) => void (document.documentElement.style.fontSize = size), text);
    await expect.poll(() => page.evaluate(findCutOff), `${stop}, ${name}`).toEqual([]);
    expect.soft(await violationsOn(page), `${stop}, ${name}`).toEqual([]);
  }
  expect.soft(await page.evaluate(findKeyboardFaults), stop).toEqual([]);
}
