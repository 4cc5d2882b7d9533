import { readFileSync } from 'node:fs';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { press, startApp } from '@test/render-app';
import { importInto, sample } from '@test/spreadsheets';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/platform/region', () => ({ ...jest.requireActual('@/platform/region'), deviceRegion: 'DE' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
// The stand-in's "PDF" holds the paper's size and the page that it was given.
jest.mock('expo-print', () => ({
  async printToFileAsync({ html, width, height }: { html: string; width?: number; height?: number }) {
    const files = jest.requireActual('expo-file-system');
    const pdf = new files.File(files.Paths.cache, 'printed.pdf');
    pdf.create({ overwrite: true });
    pdf.write(`${width} × ${height} ${html}`);
    return { uri: pdf.uri };
  },
}));

async function sharedBy(button: string) {
  const share = jest.mocked(shareAsync).mockClear();
  await press(button);
  await waitFor(() => expect(share).toHaveBeenCalled());
  const [uri] = share.mock.calls[0]!;
  return { uri, content: readFileSync(decodeURI(uri.replace('file://', '')), 'utf8') };
}

test('a picked file is imported once its question is answered', async () => {
  const file = new File(Paths.cache, 'list');
  file.create();
  file.write(new Uint8Array(sample('unclear-dates.tsv')));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: 'list.tsv', lastModified: 0 }] });
  const journal = await startApp('/import');
  await press('Choose a file');
  expect(await screen.findByRole('button', { name: 'Import 3 items' })).toBeDisabled();
  await press(/^Day first/, 'radio');
  await press('Import 3 items');
  await screen.findByText('3 items imported');
  expect(journal.snapshot.items[0]!.purchase!.orderDate).toBe('2026-04-03');
});

test('the spreadsheet and the inventory go to the share sheet', async () => {
  const journal = await startApp('/export');
  await act(async () => void (await importInto(journal, sample('plain.csv'))));
  expect(await sharedBy('Export spreadsheet')).toEqual({
    uri: expect.stringMatching(/\.csv$/),
    content: expect.stringContaining('Chloé wig'),
  });
  expect(await sharedBy('Print inventory')).toEqual({
    uri: expect.stringMatching(/doll-inventory-.*\.pdf$/),
    content: expect.stringMatching(/^595 × 842 [^]*\$1,562\.50/),
  });
});
