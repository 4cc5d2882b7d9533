import { t } from '@lingui/core/macro';
import { isKnown, UNKNOWN_DAY } from '@/domain/days';
import { MAX_LINE, MAX_NOTES } from '@/domain/field-kinds';
import { MAX_CHARACTER_NAME, MAX_ITEM_NAME } from '@/domain/fields';
import { newCreation, newDetails, newItem, newMakeupSession, newSale, newWish } from '@/domain/records';
import { settledOn } from '@/domain/status';
import { distinct } from '@/domain/text';
import type { Category, Day, Id, Item, MakeupSession, Purchase, Sale, Wish } from '@/domain/types';
import { owedOn } from '../payment-list';
import type { ColumnKey } from '../words/headers';
import type { Standing } from '../words/values';
import { impliedPurchase, statedPurchase } from './purchase';
import type { Row } from './row';

export interface Verdicts {
  category: Category;
  standing: Standing | undefined;
  today: Day;
  characterId: (name: string) => Id;
}

/** The journal's own export states everything, so nothing is inferred from its rows. */
const isExported = (row: Row) => row.has('journalId');

function shorten(text: string, most: number): string {
  const characters = text.length > most ? Array.from(text) : [];
  return characters.length > most
    ? `${characters
        .slice(0, most - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

function nameOf(row: Row): string {
  const key = (['name', 'details.sculpt', 'characters'] as const).find((candidate) => row.peek(candidate));
  const number = row.number;
  if (!key) {
    row.keep('name', 'unnamed');
    return t`Unnamed (row ${number})`;
  }
  const whole = row.take(key)!.replace(/\s*[\n\t]\s*/g, ' ');
  const name = shorten(whole, MAX_ITEM_NAME);
  if (name !== whole) row.keep(key, 'shortened');
  return name;
}

function listOf(row: Row, key: ColumnKey, longest: number): string[] {
  const entries = row.take(key)?.split(isExported(row) ? ';' : /[;,；，、|\n]|\s(?=#)/) ?? [];
  const whole = entries.map((entry) => entry.trim()).filter(Boolean);
  const short = whole.map((entry) => shorten(entry, longest));
  if (short.some((entry, index) => entry !== whole[index])) row.keep(key, 'shortened');
  return short.length > 1 ? distinct(short) : short;
}

/** A day that comes before the one that it must follow is kept in the notes only. */
function notBefore(earlier: Day | null | undefined, later: Day | null, row: Row, key: ColumnKey): Day | null {
  if (!earlier || !isKnown(later) || earlier <= later) return later;
  row.keep(key, 'order');
  return null;
}

function makeupOf(row: Row, standing: Standing | undefined): MakeupSession[] {
  if (standing === 'atMakeup')
    // A session that has a return date is an earlier one.
    return row.peek('makeup.returnedAt')
      ? [...makeupOf(row, 'owned'), newMakeupSession()]
      : [newMakeupSession(row.fields('makeup'))];
  if (!row.mentions('makeup') && !(isExported(row) && row.has('makeup.returnedAt'))) return [];
  const session = newMakeupSession(row.fields('makeup'));
  const { sentAt, expectedReturn, returnedAt, fee } = session;
  const isAway =
    row.has('makeup.returnedAt') || expectedReturn || (sentAt && row.columns.has('makeup.returnedAt'));
  if (returnedAt || !isAway) {
    session.returnedAt = notBefore(sentAt, returnedAt, row, 'makeup.returnedAt') ?? UNKNOWN_DAY;
    if (!isExported(row)) session.depositPaid ??= fee;
  }
  return [session];
}

function saleOf(row: Row, standing: Standing | undefined, purchase: Purchase | null): Sale | null {
  if (standing !== 'sold' && !row.peek('sale.soldAt')) {
    if (row.peek('sale.soldAt') === false) row.take('sale.soldAt');
    return null;
  }
  const sale = newSale(row.fields('sale'));
  const soldAt = isKnown(sale.soldAt) ? sale.soldAt : null;
  return { ...sale, soldAt: notBefore(purchase?.orderDate, soldAt, row, 'sale.soldAt') };
}

function wishOf(row: Row): Wish {
  const wish = newWish(row.fields('wish'));
  if (!isExported(row))
    wish.expectedPrice ??= row.amount('price') || row.amount('purchase.totalPrice') || null;
  return wish;
}

function purchaseOf(row: Row, { standing, today }: Verdicts): Purchase | null {
  if (!isExported(row)) return standing === 'wished' ? null : impliedPurchase(row, standing, today);
  row.take('journalId');
  if (!row.has('purchase.deliveredAt') && !row.mentions('purchase')) return null;
  const purchase = statedPurchase(row);
  if (purchase.instalments.length > 0) purchase.manualStatus = null;
  // These two columns only sum up the payments, so they differ from them only where the file was edited.
  const sums = { paid: settledOn(purchase), owed: owedOn(purchase) };
  for (const key of ['paid', 'owed'] as const)
    if ((row.amount(key) ?? sums[key]) !== sums[key]) row.keep(key, 'disagrees');
  return purchase;
}

function notesOf(row: Row): string {
  const whole = [row.take('notes'), ...row.leftovers()].filter(Boolean).join('\n');
  const notes = shorten(whole, MAX_NOTES);
  if (notes !== whole) row.keep('notes', 'notesCut');
  return notes;
}

/** Valid by construction, since checking each item against its schema would take longer than all the rest. */
export function itemOf(row: Row, verdicts: Verdicts): Item {
  const { category, standing, characterId } = verdicts;
  const purchase = purchaseOf(row, verdicts);
  const details = row.fields('details');
  const creation = row.mentions('creation') ? newCreation(row.fields('creation')) : null;
  if (creation)
    creation.finishedAt = notBefore(creation.startedAt, creation.finishedAt, row, 'creation.finishedAt');
  const item = newItem({
    name: nameOf(row),
    category,
    tags: listOf(row, 'tags', MAX_LINE),
    ocIds: listOf(row, 'characters', MAX_CHARACTER_NAME).map(characterId),
    purchase,
    makeup: makeupOf(row, standing),
    sale: saleOf(row, standing, purchase),
    creation,
    details: Object.keys(details).length > 0 ? newDetails(details) : null,
    wish: standing === 'wished' ? wishOf(row) : null,
  });
  item.notes = notesOf(row);
  return item;
}
