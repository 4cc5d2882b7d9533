import Papa from 'papaparse';
import { UNKNOWN_DAY } from '@/domain/days';
import { amountAsTyped, knownSumOf, toDecimal } from '@/domain/money';
import { paymentStatusOf, settledOn } from '@/domain/status';
import { distinct, withoutNul } from '@/domain/text';
import { INSTALMENT_KINDS, type Item, type MakeupSession } from '@/domain/types';
import type { Snapshot } from '@/journal/snapshot';
import { COLUMNS } from '../columns';
import { guard } from '../guard';
import { owedOn, writePayments } from '../payment-list';
import { HEADERS, type ColumnKey } from '../words/headers';
import { PLAIN_WORDS, type Standing } from '../words/values';

// Where decimals follow a comma, spreadsheets expect semicolons between the cells.
const DECIMAL_MARK = amountAsTyped(150).includes(',') ? ',' : '.';
const SEPARATOR = DECIMAL_MARK === ',' ? ';' : ',';
// Without it Excel does not take the file for UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

function standingOf({ wish, sale, purchase }: Item): Standing | null {
  if (wish) return 'wished';
  if (sale) return 'sold';
  if (purchase?.cancelledAt) return null;
  return purchase?.deliveredAt === null ? 'ordered' : 'owned';
}

/** A row has room for one session: the open one or else the last, with the artists and fees of all. */
function makeupSummary(sessions: readonly MakeupSession[]): MakeupSession | undefined {
  if (sessions.length < 2) return sessions[0];
  return {
    ...(sessions.find(({ returnedAt }) => returnedAt === null) ?? sessions.at(-1)!),
    artist: distinct(sessions.map(({ artist }) => artist).filter(Boolean)).join('; '),
    fee: knownSumOf(sessions, ({ fee }) => fee),
    depositPaid: knownSumOf(sessions, ({ depositPaid }) => depositPaid),
  };
}

/** The item's values, under the names that the columns' keys use. */
function valuesOf(item: Item, snapshot: Snapshot): Record<string, unknown> {
  const { purchase, sale } = item;
  const payments = purchase?.instalments ?? [];
  const firsts = INSTALMENT_KINDS.map((kind) => payments.find((payment) => payment.kind === kind));
  const [deposit, final, shipping, other] = firsts;
  return {
    ...item,
    ...{ deposit, final, shipping, other },
    journalId: item.id,
    status: standingOf(item),
    currency: snapshot.settings.currency,
    characters: item.ocIds.flatMap((id) => snapshot.character(id)?.name ?? []),
    purchase: purchase && { ...purchase, manualStatus: paymentStatusOf(purchase) },
    paid: purchase && settledOn(purchase),
    owed: purchase && owedOn(purchase),
    morePayments: writePayments(payments.filter((payment) => !firsts.includes(payment))),
    makeup: makeupSummary(item.makeup),
    sale: sale && { ...sale, soldAt: sale.soldAt ?? UNKNOWN_DAY },
  };
}

function writerOf(key: ColumnKey): (values: Record<string, unknown>) => string {
  const { kind, words } = COLUMNS[key];
  const [group, field] = key.split('.') as [string, string?];
  const [yes, no, unknown] = (['yes', 'no', 'unknown'] as const).map((word) => PLAIN_WORDS.wordFor(word));
  // An empty cell would not show that there is a payment or a wait at all.
  const ifNull = kind === 'pastDay' ? no! : field === 'amount' ? unknown! : '';
  return (values) => {
    const value = field ? (values[group] as Record<string, unknown> | null)?.[field] : values[group];
    if (value === false && group === 'details') return no!;
    if (value === undefined || value === false) return '';
    if (value === null) return ifNull;
    if (value === true || (kind === 'pastDay' && value === UNKNOWN_DAY)) return yes!;
    if (typeof value === 'number') return toDecimal(value).replace('.', DECIMAL_MARK);
    return words
      ? words.wordFor(value as string)
      : guard(withoutNul(Array.isArray(value) ? value.join('; ') : String(value)));
  };
}

/** One row for each item, in the app's language, without the columns that would be empty. */
export function writeCsv(items: readonly Item[], snapshot: Snapshot): string {
  const all = items.map((item) => valuesOf(item, snapshot));
  const columns = HEADERS.meanings
    .map((key) => ({ key, cells: all.map(writerOf(key)) }))
    .filter(({ cells }) => cells.some(Boolean));
  const rows = [
    columns.map(({ key }) => HEADERS.wordFor(key)),
    ...items.map((_, index) => columns.map(({ cells }) => cells[index]!)),
  ];
  // Any mark that a spreadsheet might split at is quoted, so no part of a cell can start a formula.
  const quotes = (cell: string) => /[,;\t]/.test(cell);
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: SEPARATOR, quotes })}\r\n`;
}
