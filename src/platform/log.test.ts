import fc from 'fast-check';
import { phone } from '@test/doubles/expo-file-system';
import { object, string } from 'yup';
import { Refusal } from '@/domain/refusal';
import { logError, MAX_LOG_LINES, readLog } from './log';

beforeEach(() => {
  phone.wipe();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

const withoutTimes = () => readLog().replace(/^\S+ /gm, '');

function thrownBy(work: () => unknown): unknown {
  try {
    return work();
  } catch (error) {
    return error;
  }
}

it('says where an error was, and of what kind', () => {
  const error = Object.assign(new TypeError('Saving "Hana": database or disk is full'), {
    code: 'ERR_INTERNAL_SQLITE_ERROR',
  });
  error.stack = `${String(error)}\n at save (http://localhost/entry-1f.js:12:345)`;
  logError('saving', error);
  expect(withoutTimes()).toBe(
    'saving: TypeError, ERR_INTERNAL_SQLITE_ERROR, disk is full, entry-1f.js:12:345',
  );
});

it.each<[string, (text: string) => unknown]>([
  ['a message', (text) => new Error(`Cannot save ${text}`)],
  ['a refusal', (text) => new Refusal(text)],
  ['a cause', (text) => new Error('Failed', { cause: text })],
  ['a code', (text) => Object.assign(new Error('Failed'), { code: text })],
  ['a check', (text) => thrownBy(() => object({ name: string().strict() }).validateSync({ name: [text] }))],
  ['broken JSON', (text) => thrownBy(() => JSON.parse(`x${text}`))],
  ['a thrown text', (text) => text],
  ['a thrown record', (text) => ({ name: text, notes: text })],
  ['a thrown record with a message', (text) => ({ name: text, message: text })],
])('writes the same line whatever name, note or amount %s holds', (_, errorWith) => {
  const texts = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 8 }),
    fc.constantFrom('Spring head', '1280.50', 'Hana 花\n at hana.js:12:80'),
  );
  const lines = fc.sample(texts, { seed: 1, numRuns: 50 }).map((text) => {
    phone.wipe();
    logError('saving', errorWith(text));
    return withoutTimes();
  });
  expect([...new Set(lines)]).toEqual([expect.stringMatching(/^saving: \w+/)]);
});

it('keeps the latest errors, and a repeated one once', () => {
  for (let step = 0; step < 50; step++) {
    logError(`step ${step}`, null);
    logError('again', null);
  }
  const lines = withoutTimes().split('\n');
  expect(lines).toHaveLength(MAX_LOG_LINES);
  expect(lines.slice(-3)).toEqual(['step 48: object', 'step 49: object', 'again: object']);
});
