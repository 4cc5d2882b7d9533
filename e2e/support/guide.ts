import type { Locator, Page } from '@playwright/test';
import { button, dialog, heading, itemLinks, openTab } from './app';
import { inspect } from './inspect';
import { expect } from './test';

/** Leads through the app by keyboard. */
export function guide(page: Page) {
  const stop = (name: string) => inspect(name, page);
  const modals = page.locator('[aria-modal]');

  /** Opens a dialog, and checks that Escape closes it and hands the focus back. */
  async function peek(name: string, opener: Locator, within?: () => Promise<unknown>) {
    const before = await modals.count();
    const element = await opener.elementHandle();
    await opener.press('Space');
    await expect(modals).toHaveCount(before + 1);
    await expect(dialog(page).locator(':scope:focus-within'), `${name} takes the focus`).toBeAttached();
    await stop(name);
    await within?.();
    await page.keyboard.press('Escape');
    await expect(modals).toHaveCount(before);
    await expect
      .poll(() => element!.evaluate((node) => node.matches(':focus')), `${name} returns the focus`)
      .toBe(true);
  }

  /** Opens a screen, and comes back from it. */
  async function enter(name: string, opener: Locator, within?: () => Promise<unknown>) {
    const address = page.url();
    await opener.press('Enter');
    await expect(page).not.toHaveURL(address);
    await expect(page.getByRole('heading', { level: 1 })).toHaveCount(1);
    await expect(
      page.getByRole('main').locator(':scope:focus-within'),
      `${name} takes the focus`,
    ).toBeAttached();
    await stop(name);
    await within?.();
    await button(page, /^(Back|Cancel)$/)
      .first()
      .press('Enter');
    await expect(page).toHaveURL(address);
    await expect(opener, `${name} returns the focus`).toBeFocused();
  }

  async function item(name: string, within?: () => Promise<unknown>) {
    await page.getByRole('searchbox').fill(name);
    await enter(name, itemLinks(page).filter({ hasText: name }), within);
  }

  async function tab(name: string) {
    await openTab(page, name);
    await expect(heading(page, name)).toBeVisible();
    await stop(name);
  }

  return { page, stop, peek, enter, item, tab };
}
