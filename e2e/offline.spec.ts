import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, cpSync, symlinkSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { addItem, button, field, heading, openTab, text } from './support/app';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

async function listening() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

const command = (folder: string, ...flags: string[]) =>
  spawn(process.execPath, [`${folder}/bin/doll-journal.mjs`, ...flags]);

async function outcomeOf(...flags: string[]) {
  const child = command('.', ...flags);
  const [said, complained, [code]] = await Promise.all([
    child.stdout.toArray(),
    child.stderr.toArray(),
    once(child, 'exit'),
  ]);
  return { code, output: [...said, ...complained].join('') };
}

/** A copy of the package on a port of its own, which the test can change and stop. */
async function install(folder: string) {
  for (const part of ['bin', 'dist']) cpSync(part, `${folder}/${part}`, { recursive: true });
  symlinkSync(resolve('node_modules'), `${folder}/node_modules`, 'junction');
  const { server, port } = await listening();
  await once(server.close(), 'close');
  async function start() {
    const child = command(folder, '--no-open', '--port', String(port));
    await once(child.stdout, 'data');
    return () => (child.kill() ? once(child, 'exit') : undefined);
  }
  return { start, address: `http://localhost:${port}` };
}

test.use({ serviceWorkers: 'allow' });

test('the command explains itself, and never takes another port', async () => {
  const { server, port } = await listening();
  expect(await outcomeOf('--no-open', '--port', String(port))).toEqual({
    code: 1,
    output: expect.stringContaining(`Port ${port} is in use`),
  });
  server.close();
  expect(await outcomeOf('--port', 'eighty')).toEqual({
    code: 1,
    output: expect.stringContaining('is not a port'),
  });
  expect(await outcomeOf('--help')).toEqual({ code: 0, output: expect.stringContaining('--no-open') });
  expect(await outcomeOf('--version')).toEqual({
    code: 0,
    output: expect.stringMatching(/^\d+\.\d+\.\d+\n$/),
  });
});

test('the package carries the licences that its libraries ask for', async ({ request }) => {
  const licences = await (await request.get('/licences.txt')).text();
  for (const title of [
    'GNU LESSER GENERAL',
    'GNU GENERAL',
    'Mozilla Public License',
    'SIL OPEN FONT',
    'Apache ECharts',
  ])
    expect(licences).toContain(title);
});

test('after one visit every screen works with the server stopped', async ({ page }, { outputDir }) => {
  const { start, address } = await install(outputDir);
  const stop = await start();
  try {
    await page.goto(address);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  } finally {
    await stop();
  }
  await page.goto(`${address}/import`);
  await field(page, 'Cells').fill('Name\tCategory\tPrice\nSpring head\thead\t300');
  await button(page, 'Preview').click();
  await button(page, 'Import 1 item').click();
  await openTab(page, 'Finance');
  await expect(page.getByTestId('chart').locator('svg')).toHaveCount(2);
  await openTab(page, 'Settings');
  await button(page, 'Back up now').click();
  await expect(text(page, /^Last backup/)).toBeVisible();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
});

test('a new version is offered on the Gallery, and leaves an open form alone', async ({ page }, {
  outputDir,
}) => {
  const { start, address } = await install(outputDir);
  let stop = await start();
  try {
    await page.goto(address);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.reload();
    await addItem(page, 'Blue wig', 'Wig', async () => {
      await stop();
      appendFileSync(`${outputDir}/dist/service-worker.js`, '\n// A later version.');
      stop = await start();
      await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
      await expect
        .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
        .toBe(true);
      await expect(text(page, 'A new version is ready')).toBeHidden();
    });
    await button(page, 'Back').click();
    await expect(text(page, 'A new version is ready')).toBeVisible();
    await inspect('update banner', page);
    await Promise.all([page.waitForEvent('load'), button(page, 'Restart').click()]);
    await expect(text(page, 'Blue wig')).toBeVisible();
    await expect(text(page, 'A new version is ready')).toBeHidden();
  } finally {
    await stop();
  }
});

test('a version that a forced reload brought is the one that stays', async ({ page, context }, {
  outputDir,
}) => {
  const { start, address } = await install(outputDir);
  let stop = await start();
  try {
    await page.goto(address);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const oldTab = await context.newPage();
    await oldTab.goto(address);
    await expect(button(oldTab, 'Use it here')).toBeVisible();
    await stop();
    appendFileSync(`${outputDir}/dist/service-worker.js`, '\n// A later version.');
    stop = await start();
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    const isWaiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
    await expect.poll(isWaiting).toBe(true);

    const session = await context.newCDPSession(page);
    await Promise.all([page.waitForEvent('load'), session.send('Page.reload', { ignoreCache: true })]);
    // The journal went to the tab that waited for it.
    await button(page, 'Use it here').click();
    await expect(heading(page, 'Gallery')).toBeVisible();
    await expect.poll(isWaiting).toBe(false);
    await expect(text(page, 'A new version is ready')).toBeHidden();
  } finally {
    await stop();
  }
});

test('the page has a valid manifest, asks to keep its storage, and runs no foreign script', async ({
  page,
  context,
  faults,
}) => {
  await page.addInitScript(
    () => (navigator.storage.persist = async () => Boolean((document.body.dataset.asked = 'yes'))),
  );
  await page.goto('/');
  await expect(heading(page, 'Gallery')).toBeVisible();
  const manifest = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect([manifest.errors, JSON.parse(manifest.data!).display]).toEqual([[], 'standalone']);
  await addItem(page, 'Blue wig', 'Wig');
  await expect(page.locator('body')).toHaveAttribute('data-asked', 'yes');
  await page.evaluate(() =>
    document.body.append(
      Object.assign(document.createElement('script'), { textContent: 'document.title = "ran"' }),
    ),
  );
  await expect.poll(() => faults.splice(0).join()).toContain('Content Security Policy');
  await expect(page).not.toHaveTitle('ran');
});
