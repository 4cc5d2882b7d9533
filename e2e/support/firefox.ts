// Playwright drives only its own patched Firefox. Puppeteer drives the one that people have.
import { launch, type Browser, type Page } from 'puppeteer-core';
import { findFirefox } from '../../scripts/browser.mjs';

/** Beyond what Puppeteer turns off itself, which includes the browser's and the add-ons' updates. */
const NO_BACKGROUND_TRAFFIC = {
  'app.normandy.enabled': false,
  'browser.region.network.url': '',
  'datareporting.usage.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'toolkit.telemetry.enabled': false,
  'toolkit.telemetry.unified': false,
  // Whatever is left finds no host but localhost.
  'network.dns.disabled': true,
  'network.proxy.type': 0,
  'network.trr.mode': 5,
};

export function startFirefox(profile: string, downloads: string): Promise<Browser> {
  const executablePath = findFirefox();
  if (!executablePath)
    throw new Error('Install Firefox (on Debian: apt-get install firefox-esr), or set FIREFOX_PATH.');
  return launch({
    browser: 'firefox',
    executablePath,
    userDataDir: profile,
    defaultViewport: { width: 390, height: 844 },
    extraPrefsFirefox: {
      ...NO_BACKGROUND_TRAFFIC,
      'intl.accept_languages': 'en-US',
      'browser.download.folderList': 2,
      'browser.download.dir': downloads,
      'browser.download.alwaysOpenPanel': false,
    },
  });
}

/** An enabled control on the screen that is shown, by its label or its words. */
export const control = (page: Page, name: string) =>
  page
    .locator(
      `::-p-xpath(//*[self::button or self::input or @role="link" or @role="radio"][@aria-label="${name}" or .//text()="${name}"][not(@disabled or ancestor::*[@aria-hidden="true"])])`,
    )
    .setVisibility('visible');

/** Not by the mouse: Puppeteer does not notice when a line that loads late moves the control from under it. */
export const press = (page: Page, name: string) =>
  control(page, name)
    .map((element) => (element as HTMLElement).click())
    .wait();

export const waitForText = (page: Page, words: string) =>
  page.waitForFunction((wanted) => document.body.innerText.includes(wanted), {}, words);

/**
 * Until the app is stored for offline use. On a first visit it then runs the stored script once more, and Firefox
 * reports that load as an error if the page is left in the middle of it.
 */
export const waitForInstall = (page: Page) =>
  page.waitForFunction(() => {
    const scripts = [...document.querySelectorAll<HTMLScriptElement>('script[src*="/main-"]')];
    const loads = performance.getEntriesByName(scripts[0]!.src);
    return navigator.serviceWorker.controller && loads.length >= scripts.length;
  });

export async function upload(page: Page, opener: string, path: string) {
  // Under Puppeteer the system's dialog is cancelled as soon as it opens, so it is kept from opening.
  await page.evaluate(() =>
    document.addEventListener('click', (event) => {
      if ((event.target as Element).matches('input[type=file]')) event.preventDefault();
    }),
  );
  await press(page, opener);
  await (await page.waitForSelector('input[type=file]'))!.uploadFile(path);
}
