import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import {
  backupOf,
  button,
  download,
  expectAbove,
  heading,
  itemLinks,
  openTab,
  radio,
  seed,
  text,
  upload,
} from './support/app';
import { expect, test } from './support/test';

const LANGUAGES = [
  {
    language: 'zh-Hans',
    locale: 'zh-CN',
    name: '简体中文',
    words: {
      gallery: '展柜',
      settings: '设置',
      finance: '账本',
      reminders: '提醒',
      system: '自动',
      sample: '看看示例收藏',
    },
    actions: {
      exports: '导出或打印',
      print: '打印清单',
      csv: '导出表格',
      import: '导入表格',
      file: '选择文件',
    },
    amount: /^¥[\d,]+/,
    reminder: 'Luna的尾款：200.00，3天后到期',
    inventory: ['藏品清单', '娃头'],
    header: '名称,分类',
    known: '有 2 行已在手账中，不会重复添加。',
  },
  {
    language: 'ja',
    locale: 'ja',
    name: '日本語',
    words: {
      gallery: 'ギャラリー',
      settings: '設定',
      finance: '収支',
      reminders: 'リマインダー',
      system: '自動',
      sample: 'サンプルを見てみる',
    },
    actions: {
      exports: '書き出し・印刷',
      print: '目録を印刷',
      csv: '表を書き出す',
      import: '表を読み込む',
      file: 'ファイルを選択',
    },
    amount: /^￥[\d,]+$/,
    reminder: 'Lunaの残金：200.00、期限は3日後です',
    inventory: ['コレクション目録', 'ヘッド'],
    header: '名前,カテゴリー',
    known: '2行はすでにジャーナルにあるため、追加されません。',
  },
];

const ITEMS = [
  {
    name: 'Luna',
    purchase: { totalPrice: '300.00' },
    instalments: [{ kind: 'final', amount: '200.00', dueDate: '2027-03-15', remind: true }],
  },
  { name: 'Hana', purchase: { totalPrice: '450.00', deliveredAt: '2026-05-01' } },
];

test.use({ timezoneId: 'UTC' });

/** Which catalogs the page has fetched. */
function watchCatalogs(page: Page) {
  const fetched: string[] = [];
  page.on('request', (request) =>
    fetched.push(...(request.url().match(/(?<=\/)(zh-Hans|ja)(?=-\w+\.js)/g) ?? [])),
  );
  return fetched;
}

/** A headless browser shows no notifications, so their texts are collected. */
function collectNotifications() {
  const shown: string[] = [];
  class Collected {
    static permission = 'granted';
    constructor(_title: string, { body }: { body: string }) {
      shown.push(body);
    }
  }
  Object.assign(window, { shown, Notification: Collected });
}

for (const { language, locale, name, words, actions, ...expected } of LANGUAGES) {
  test.describe(`a device in ${locale}`, () => {
    test.use({ locale });

    test('starts in its language and currency, and can be set to English', async ({ page }) => {
      const catalogs = watchCatalogs(page);
      await page.goto('/');
      await button(page, words.sample).click();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      await openTab(page, words.finance);
      await expect(text(page, expected.amount).first()).toBeVisible();
      await openTab(page, words.settings);
      await radio(page, 'English').click();
      await expect(heading(page, 'Settings')).toBeVisible();
      await page.reload();
      await expect(heading(page, 'Settings')).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', 'en');
      expect(catalogs).toEqual([language]);
    });
  });

  async function seedAndChoose(page: Page) {
    const catalogs = watchCatalogs(page);
    await seed(page, ITEMS);
    await openTab(page, 'Settings');
    expect(catalogs).toEqual([]);
    await radio(page, name).click();
    await expect(heading(page, words.settings)).toBeVisible();
  }

  test(`choosing ${language} re-words the screens and the scheduled reminders`, async ({ page }) => {
    await page.clock.install({ time: new Date('2027-03-10T12:00Z') });
    await page.addInitScript(collectNotifications);
    await seedAndChoose(page);
    await openTab(page, words.gallery);
    await expect(radio(page, expected.inventory[1]!)).toBeVisible();
    await openTab(page, words.settings);
    await button(page, new RegExp(`^${words.reminders}`)).click();
    await expect(itemLinks(page)).toHaveText([new RegExp(`^2027年3月12日\\s09:00${expected.reminder}$`)]);
    await page.clock.setSystemTime(new Date('2027-03-12T09:00Z'));
    await page.clock.runFor(10_000);
    expect(await page.evaluate('shown')).toEqual([expected.reminder]);

    await page.goto('/settings');
    await radio(page.getByRole('radiogroup').filter({ hasText: name }), words.system).click();
    await expect(heading(page, 'Settings')).toBeVisible();
  });

  test(`the inventory and the export are in ${language}, and the export imports back`, async ({ page }) => {
    await seedAndChoose(page);
    await button(page, actions.exports).click();
    await button(page, actions.print).click();
    const printed = page.frameLocator('iframe').locator(`html[lang="${language}"]`);
    for (const part of [...expected.inventory, /\d{4}年\d+月\d+日/])
      await expect(printed).toContainText(part);
    const buffer = readFileSync(await download(page, button(page, actions.csv)));
    expect(buffer.toString()).toContain(expected.header);
    await page.goBack();
    await button(page, actions.import).click();
    await upload(page, button(page, actions.file), { name: 'export.csv', mimeType: 'text/csv', buffer });
    await expect(text(page, expected.known)).toBeVisible();
  });
}

test('a short button does not squeeze a banner’s explanation into a narrow column', async ({ page }) => {
  await page.goto('/settings');
  await radio(page, '日本語').click();
  await button(page, '表を読み込む').click();
  await upload(page, button(page, 'ファイルを選択'), 'src/spreadsheet/samples/china-preorders.csv');
  await expectAbove(text(page, /^GB18030/), button(page, '文字コードを変更'));
});

test('a restore lists what would be lost with the language’s own comma', async ({ page }) => {
  await seed(page, [{ name: 'Pip' }, ...ITEMS]);
  await openTab(page, 'Settings');
  await radio(page, '简体中文').click();
  await upload(page, button(page, /^从文件恢复/), backupOf([{ name: 'Pip' }]));
  await expect(text(page, /^(Luna、Hana|Hana、Luna)$/)).toBeVisible();
});
