// What an export holds, whichever format it is written in.
import { t } from '@lingui/core/macro';
import { UNKNOWN_DAY } from '@/domain/days';
import { paymentStatusOf } from '@/domain/items/status';
import { memoizeByKey } from '@/domain/memoize';
import { knownSumOf, MAX_AMOUNT, sumOf } from '@/domain/money/amounts';
import { ordersOf, purchaseOf, sharesOf, type OrderBill } from '@/domain/orders/shares';
import { billOf, openPaymentsOf, settledOn, type Bill } from '@/domain/payments/bill';
import { isFee } from '@/domain/payments/fees';
import { INSTALMENT_KINDS, type Cents, type Day, type Instalment, type Item } from '@/domain/types';
import type { Snapshot } from '@/journal/snapshot';
import { COLUMNS, isDayColumn } from '../columns';
import { writeList } from '../lists-in-cells';
import { HEADERS, type ColumnKey } from '../words/headers';
import { PLAIN_WORDS, type Standing } from '../words/values';

export type ExportCell = string | { amount: Cents } | { day: Day };

export interface ExportTable {
  name: string;
  header: string[];
  rows: ExportCell[][];
}

/** A row's values, under the names that the columns' keys use. */
type Values = Record<string, unknown>;

function standingOf(item: Item): Standing {
  const purchase = purchaseOf(item);
  if (item.wish) return 'wished';
  if (item.sale) return 'sold';
  if (purchase?.cancelledAt) return 'cancelled';
  return purchase?.deliveredAt === null ? 'ordered' : 'owned';
}

function billValues(bill: Bill): Values {
  const { purchase } = bill;
  return {
    purchase: {
      ...purchase,
      manualStatus: paymentStatusOf(purchase),
      cancelledAt: purchase.cancelledAt ?? undefined,
      shippedAt: purchase.shippedAt ?? undefined,
    },
    paid: settledOn(purchase),
    owed: sumOf(openPaymentsOf(bill), ({ amount }) => amount),
  };
}

/** An item or an order. */
interface ExportRecord {
  own: Values;
  /** What each of its further rows starts with. */
  identity: Values;
  payments: readonly Instalment[];
  sessions: readonly object[];
  lines: Values[];
}

function itemRecord(item: Item, snapshot: Snapshot): ExportRecord {
  const { id, name, sale, purchase, makeup } = item;
  const bill = billOf(item);
  const own = {
    ...item,
    ...(bill && billValues(bill)),
    journalId: id,
    status: standingOf(item),
    currency: snapshot.settings.currency,
    characters: item.ocIds.flatMap((ocId) => snapshot.character(ocId)?.name ?? []),
    orderShare: knownSumOf(sharesOf(item), ({ amount }) => amount),
    makeup: undefined,
    sale: sale && { ...sale, soldAt: sale.soldAt ?? UNKNOWN_DAY },
  };
  return {
    own,
    identity: { journalId: id, name },
    payments: purchase?.instalments ?? [],
    sessions: makeup,
    lines: [],
  };
}

function orderRecord(bill: OrderBill, snapshot: Snapshot): ExportRecord {
  const { id: orderId, name, instalments } = bill.order;
  return {
    own: { ...billValues(bill), orderId, name, currency: snapshot.settings.currency },
    identity: { orderId, name: bill.name },
    payments: instalments,
    sessions: [],
    lines: bill.shares.map(({ line, item }) => ({
      ...{ orderId, journalId: line.itemId, name: item?.name },
      line: { price: line.price, deliveredAt: line.deliveredAt ?? undefined },
    })),
  };
}

/** The items, and the orders that any of them is on. */
function recordsOf(items: readonly Item[], snapshot: Snapshot): [ExportRecord[], ExportRecord[]] {
  return [
    items.map((item) => itemRecord(item, snapshot)),
    ordersOf(items).map((bill) => orderRecord(bill, snapshot)),
  ];
}

const CONTROLS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

function writerOf(key: ColumnKey): (values: Values) => ExportCell {
  const { kind, words } = COLUMNS[key];
  const [group, field] = key.split('.') as [string, string?];
  const [yes, no, unknown] = (['yes', 'no', 'unknown'] as const).map((word) => PLAIN_WORDS.wordFor(word));
  // An empty cell would not show that there is a payment or a wait at all.
  const ifNull = kind === 'pastDay' ? no! : field === 'amount' ? unknown! : '';
  const isAnswer = group === 'details';
  const isDay = isDayColumn(key);
  const wordFor = memoizeByKey((meaning) => words!.wordFor(meaning));
  return (values) => {
    const value = field ? (values[group] as Values | null)?.[field] : values[group];
    if (value === undefined || value === '' || (value === false && !isAnswer)) return '';
    if (value === null) return ifNull;
    if (typeof value === 'boolean') return value ? yes! : no!;
    if (isDay) return value === UNKNOWN_DAY ? yes! : { day: value as Day };
    // Only a sum can be larger, and its parts are there.
    if (typeof value === 'number' && value > MAX_AMOUNT) return '';
    if (typeof value === 'number') return kind === 'amount' ? { amount: value } : String(value);
    if (words) return wordFor(value as string);
    return (Array.isArray(value) ? writeList(value) : String(value)).replace(CONTROLS, '');
  };
}

/** In the app's language, without the columns that would be empty. */
function tableOf(name: string, rows: readonly Values[]): ExportTable {
  // Few rows have a sale or a wish, so only those are searched for its columns.
  const rowsWith = memoizeByKey((group) => rows.filter((values) => (values[group] ?? '') !== ''));
  const columns = HEADERS.meanings
    .map((key) => ({ key, write: writerOf(key) }))
    .filter(({ key, write }) => rowsWith(key.split('.')[0]!).some((values) => write(values) !== ''));
  return {
    name,
    header: columns.map(({ key }) => HEADERS.wordFor(key)),
    rows: rows.map((values) => columns.map(({ write }) => write(values))),
  };
}

const paymentRow = (identity: Values, payment: Instalment): Values => ({
  ...identity,
  payment,
  isInPrice: isInPrice(payment),
});

const isInPrice = ({ kind, addedToTotal }: Instalment) => isFee(kind) && !addedToTotal;
const isPlain = (payment: Instalment) =>
  !payment.label && payment.foreignAmount === null && !isInPrice(payment);

/** A tab each for items, orders, payments and makeup sessions. */
export function tabsOf(exported: readonly Item[], snapshot: Snapshot): ExportTable[] {
  const [items, orders] = recordsOf(exported, snapshot);
  const payments = [...items, ...orders].flatMap(({ identity, payments }) =>
    payments.map((payment) => paymentRow(identity, payment)),
  );
  const sessions = items.flatMap(({ identity, sessions }) =>
    sessions.map((makeup) => ({ ...identity, makeup })),
  );
  return [
    tableOf(
      t`Items`,
      items.map(({ own }) => own),
    ),
    tableOf(
      t`Orders`,
      orders.flatMap(({ own, lines }) => [own, ...lines]),
    ),
    tableOf(t`Payments`, payments),
    tableOf(t`Makeup sessions`, sessions),
  ].filter(({ rows }) => rows.length > 0);
}

/** A row has room for one plain payment of each kind and one makeup session. The others get rows below it. */
export function oneTableOf(items: readonly Item[], snapshot: Snapshot): ExportTable {
  const rows = recordsOf(items, snapshot)
    .flat()
    .flatMap(({ own, identity, payments, sessions, lines }) => {
      const firsts = INSTALMENT_KINDS.map((kind) => payments.find((payment) => payment.kind === kind)).map(
        (payment) => (payment && isPlain(payment) ? payment : undefined),
      );
      const [deposit, final, shipping, other] = firsts;
      return [
        Object.assign(own, { deposit, final, shipping, other, makeup: sessions[0] }),
        ...payments
          .filter((payment) => !firsts.includes(payment))
          .map((payment) => paymentRow(identity, payment)),
        ...sessions.slice(1).map((makeup) => ({ ...identity, makeup })),
        ...lines,
      ];
    });
  return tableOf('', rows);
}
