import { t } from '@lingui/core/macro';
import { isKnown, UNKNOWN_DAY } from '@/domain/days';
import { MAX_CHARACTER_NAME, MAX_ITEM_NAME, MAX_LINK } from '@/domain/fields';
import { atRate } from '@/domain/payments/foreign';
import { newCreation, newDetails, newItem, newMakeupSession, newSale, newWish } from '@/domain/records';
import { MAX_LINE, MAX_NOTES } from '@/domain/schema/field-kinds';
import { MAX_TAGS } from '@/domain/schema/limits';
import { distinct, fitsIn } from '@/domain/text';
import type { Category, Day, Details, Id, Item, MakeupSession, Purchase, Sale, Wish } from '@/domain/types';
import { readList } from '../lists-in-cells';
import { NAMING_KEYS, type ColumnKey } from '../words/headers';
import type { Standing } from '../words/values';
import { statedMakeup, statedPurchase } from './exported';
import { impliedPurchase } from './purchase';
import type { Row } from './row';

export interface ItemContext {
  category: Category | undefined;
  standing: Standing | undefined;
  today: Day;
  /** What the row's tab or heading adds to its own cells. */
  inherited: { scale?: string; tag?: string; character?: string };
  /** In an export, the rows with its further payments and makeup sessions. */
  further: readonly Row[];
  /** The order that it is part of, which then stands for its purchase. */
  order: Purchase | undefined;
  characterId: (name: string) => Id;
}

function shorten(text: string, most: number): string {
  if (fitsIn(text, most)) return text;
  const start = Array.from(text).slice(0, most - 1);
  return `${start.join('').trimEnd()}…`;
}

function nameOf(row: Row): string {
  const key = NAMING_KEYS.find((candidate) => row.peek(candidate));
  if (!key) {
    row.keep('name', 'unnamed');
    return t`Unnamed`;
  }
  const whole = row.take(key)!.replace(/\s*[\n\t]\s*/g, ' ');
  const name = shorten(whole, MAX_ITEM_NAME);
  if (name !== whole) row.keep(key, 'shortened');
  return name;
}

// Notion writes a linked page as its name and its address.
const LINKED = / \(https?:[^\s)]*\)/g;

function listOf(row: Row, key: ColumnKey, longest: number, inherited: string = ''): string[] {
  const text = row.take(key) ?? '';
  if (!text && !inherited) return [];
  if (!row.isExported && text.search(LINKED) >= 0) row.keep(key);
  const entries = row.isExported ? readList(text) : text.replace(LINKED, '').split(/[;,；，、|\n]|\s(?=#)/);
  const whole = [...entries, inherited].map((entry) => entry.trim()).filter(Boolean);
  const short = whole.map((entry) => shorten(entry, longest));
  if (short.some((entry, index) => entry !== whole[index])) row.keep(key, 'shortened');
  if (short.length > MAX_TAGS) row.keep(key, 'tooMany');
  return short.length > 1 ? distinct(short.slice(0, MAX_TAGS)) : short;
}

function makeupOf(row: Row, standing: Standing | undefined): MakeupSession[] {
  if (standing === 'atMakeup')
    // A session that has a return date is an earlier one.
    return row.peek('makeup.returnedAt')
      ? [...makeupOf(row, 'owned'), newMakeupSession()]
      : [row.fill('makeup', newMakeupSession())];
  if (!row.mentions('makeup')) return [];
  const session = row.fill('makeup', newMakeupSession());
  const { sentAt, expectedReturn, returnedAt, fee } = session;
  const isAway =
    row.has('makeup.returnedAt') || expectedReturn || (sentAt && row.columns.has('makeup.returnedAt'));
  if (returnedAt || !isAway) {
    session.returnedAt = row.dayAfter(sentAt, returnedAt, 'makeup.returnedAt') ?? UNKNOWN_DAY;
    session.depositPaid ??= fee;
  }
  return [session];
}

function saleOf(row: Row, standing: Standing | undefined, purchase: Purchase | null): Sale | null {
  if (standing !== 'sold' && !row.peek('sale.soldAt')) {
    if (row.peek('sale.soldAt') === false) row.take('sale.soldAt');
    return null;
  }
  const sale = row.fill('sale', newSale());
  const soldAt = isKnown(sale.soldAt) ? sale.soldAt : null;
  return { ...sale, soldAt: row.dayAfter(purchase?.orderDate, soldAt, 'sale.soldAt') };
}

function wishOf(row: Row): Wish {
  const wish = row.fill('wish', newWish());
  if (row.isExported) return wish;
  wish.expectedPrice ??= row.amount('price') || row.amount('purchase.totalPrice') || null;
  if (row.exchange && wish.expectedPrice && !row.peek('wish.expectedPrice')) {
    wish.expectedPrice = atRate(row.exchange, wish.expectedPrice);
    for (const key of ['price', 'purchase.totalPrice'] as const) row.keep(key);
  }
  if (!wish.link && row.links[0] && row.links[0].length <= MAX_LINK) wish.link = row.links.shift()!;
  return wish;
}

function purchaseOf(row: Row, { standing, today, further, order }: ItemContext): Purchase | null {
  if (row.isExported) return statedPurchase(row, further);
  return standing === 'wished' || order ? null : impliedPurchase(row, standing, today);
}

function notesOf(row: Row, further: readonly Row[]): string {
  const lines = [row.take('notes'), ...row.leftovers()];
  for (const each of further) lines.push(...each.leftovers());
  const whole = lines.filter(Boolean).join('\n');
  const notes = shorten(whole, MAX_NOTES);
  if (notes !== whole) row.keep('notes', 'notesCut');
  return notes;
}

// Its id follows from what it turns out to be.
const BLANK_ITEM = newItem({ id: '' });

/** Valid by construction, since checking each item against its schema would take longer than all the rest. */
export function itemOf(row: Row, context: ItemContext): Item {
  const { category, standing, characterId, inherited, further } = context;
  const purchase = purchaseOf(row, context);
  const details = row.fill<Partial<Details>>('details', inherited.scale ? { scale: inherited.scale } : {});
  const creation = row.mentions('creation') ? row.fill('creation', newCreation()) : null;
  if (creation)
    creation.finishedAt = row.dayAfter(creation.startedAt, creation.finishedAt, 'creation.finishedAt');
  const item: Item = {
    ...BLANK_ITEM,
    name: nameOf(row),
    category: category ?? BLANK_ITEM.category,
    tags: listOf(row, 'tags', MAX_LINE, inherited.tag),
    ocIds: listOf(row, 'characters', MAX_CHARACTER_NAME, inherited.character).map(characterId),
    purchase,
    makeup: row.isExported ? [row, ...further].flatMap(statedMakeup) : makeupOf(row, standing),
    sale: saleOf(row, standing, purchase ?? context.order ?? null),
    creation,
    details: Object.keys(details).length > 0 ? newDetails(details) : null,
    wish: standing === 'wished' && !purchase ? wishOf(row) : null,
  };
  item.notes = notesOf(row, further);
  return item;
}
