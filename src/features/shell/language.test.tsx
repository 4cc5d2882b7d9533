import { i18n } from '@lingui/core';
import { screen } from 'expo-router/testing-library';
import { press, quitApp, startApp } from '@test/render-app';

it('switches language on the spot, and starts in it the next time', async () => {
  await startApp('/settings');
  await press('日本語', 'radio');
  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
  await quitApp();
  i18n.activate('en');
  await startApp();
  expect(screen.getByRole('heading', { name: 'ギャラリー' })).toBeOnTheScreen();
});
