// What a search looks through. It goes by the fields' descriptions, so a new text field is searched as it is added.
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { entriesAbout } from '../diary/entries';
import { ITEM_FIELDS } from '../fields';
import { readSize } from '../fit/read-size';
import { readScales } from '../fit/scales';
import { formatSize, SIZE_FIELDS } from '../fit/sizes';
import { KINDS } from '../kinds';
import { CATEGORY_GROUP_LABELS, CATEGORY_LABELS, type Label } from '../labels';
import { memoize, memoizeByKey } from '../memoize';
import { sharesOf } from '../orders/shares';
import { walk, type Shape } from '../schema/shape';
import { fold } from '../text';
import type { Category, Character, Entry, Id, Item } from '../types';

/** The rest of the journal, as far as searching and filtering an item needs it. */
export interface SearchContext {
  items: readonly Item[];
  characters: readonly Character[];
  entries: readonly Entry[];
  character(id: Id): Character | undefined;
}

/** The text of one field. */
export interface Passage {
  label: Label;
  text: string;
  /** Other words that find it, such as `1/3` for a scale of "60cm". */
  meaning?: string;
  /** Found but never quoted, since prices may be hidden. */
  isPrice?: boolean;
}

const meaningOf = memoizeByKey((key) => {
  const sizeField = SIZE_FIELDS.find((field) => field === key);
  if (key === 'scale') return (text: string) => readScales(text).join(' ');
  if (!sizeField) return undefined;
  return memoizeByKey((text) => {
    const size = readSize(sizeField, text);
    return size ? `${size.from}-${size.to}${size.unit} ${formatSize(size)}` : '';
  });
});

const UNSEARCHED = ['importKey', 'rate', 'homeCurrency'];

const textFieldsOf = memoize(({ fields }: Shape) =>
  Object.entries(fields)
    .filter(([key, { kind }]) => (kind === 'line' || kind === 'notes') && !UNSEARCHED.includes(key))
    .map(([key, { label }]) => ({ key, label, mean: meaningOf(key) })),
);

/** Every text field that is filled in, in a record and in its modules and rows. */
function passagesIn(shape: Shape, record: object): Passage[] {
  const passages: Passage[] = [];
  walk(shape, record, (partShape, row) => {
    for (const { key, label, mean } of textFieldsOf(partShape)) {
      const text = row[key] as string;
      if (text) passages.push({ label, text, meaning: mean?.(text), isPrice: key === 'foreignPrice' });
    }
  });
  return passages;
}

const ownPassages = (item: Item): Passage[] =>
  item.tags
    .map((text): Passage => ({ label: ITEM_FIELDS.tags.label, text }))
    .concat(passagesIn(KINDS.items, item));

export const foldPassages = (passages: readonly Passage[]): string =>
  fold(passages.map(({ text, meaning }) => (meaning ? `${text}\n${meaning}` : text)).join('\n'));

function linked<Linked extends object>(
  recordsOf: (item: Item, journal: SearchContext) => readonly Linked[],
  passagesOf: (record: Linked) => Passage[],
) {
  const textOf = memoize((record: Linked) => foldPassages(passagesOf(record)));
  return {
    passages: (item: Item, journal: SearchContext) => recordsOf(item, journal).flatMap(passagesOf),
    text: (item: Item, journal: SearchContext) => recordsOf(item, journal).map(textOf).join('\n'),
  };
}

/** The other records whose text finds an item. */
const LINKED = [
  linked(
    (item) => sharesOf(item).map(({ bill }) => bill.order),
    (order) => passagesIn(KINDS.orders, order),
  ),
  linked(
    (item, journal) => item.ocIds.flatMap((id) => journal.character(id) ?? []),
    ({ name }) => [{ label: () => t`Character`, text: name }],
  ),
  linked(
    (item, journal) => entriesAbout(item.id, journal.entries),
    // A look's words are about its character, not about each thing that it wore.
    ({ kind, text }) => (text && kind !== 'look' ? [{ label: () => t`Journal`, text }] : []),
  ),
];

const categoryPassage = (category: Category): Passage => ({
  label: ITEM_FIELDS.category.label,
  text: CATEGORY_LABELS[category](),
  meaning: `${CATEGORY_GROUP_LABELS[category]()} ${category === 'eyeball' ? t`Eyes` : ''}`,
});

const categoryTextIn = memoizeByKey((_language) =>
  memoizeByKey((category: Category) => `${foldPassages([categoryPassage(category)])}\n`),
);

const ownTextOf = memoize((item: Item) => foldPassages(ownPassages(item)));

/** All the text of an item itself and the name of its category, folded. */
export const searchTextOf = (item: Item): string =>
  categoryTextIn(i18n.locale)(item.category) + ownTextOf(item);

const wholeTextsAmong = memoize((_characters: SearchContext['characters']) =>
  memoize((_entries: SearchContext['entries']) => memoizeByKey((_language) => new WeakMap<Item, string>())),
);

/** With that of the records linked to it. It is remembered, so that a new sort or filter reads no text again. */
export function wholeTextOf(item: Item, journal: SearchContext): string {
  const texts = wholeTextsAmong(journal.characters)(journal.entries)(i18n.locale);
  if (!texts.has(item))
    texts.set(item, [searchTextOf(item), ...LINKED.map(({ text }) => text(item, journal))].join('\n'));
  return texts.get(item)!;
}

/** The same text field by field. */
export const passagesOf = (item: Item, journal: SearchContext): Passage[] => [
  ...ownPassages(item),
  ...LINKED.flatMap(({ passages }) => passages(item, journal)),
  categoryPassage(item.category),
];
