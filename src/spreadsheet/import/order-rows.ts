// Rows of one store and order number, or under one merged price or total, become one order.
import { t } from '@lingui/core/macro';
import { isKnown, UNKNOWN_DAY } from '@/domain/days';
import { MAX_ORDER_LINES } from '@/domain/fields';
import { batchesOf, groupBy } from '@/domain/lists';
import { knownSumOf, MAX_AMOUNT, sumOf } from '@/domain/money/amounts';
import { newPurchase } from '@/domain/records';
import { fold } from '@/domain/text';
import type { Cents, Day, OrderLine, PastDay, Purchase } from '@/domain/types';
import { hasArrived, type Standing } from '../words/values';
import type { Value } from './cells';
import type { Destination } from './choices';
import { impliedPurchase } from './purchase';
import type { Interview } from './questions';
import { isOfPurchase, numbered, Row, type Entry, type RowKey } from './row';

interface Member {
  row: Row;
  standing: Standing | undefined;
}

export interface OrderOfRows {
  row: Row;
  purchase: Purchase;
  lines: Map<Row, Omit<OrderLine, 'itemId'>>;
}

const orderKeyOf = ({ store, orderNumber }: Pick<Purchase, 'store' | 'orderNumber'>): string =>
  orderNumber && fold(`${store}\n${orderNumber}`);

const entriesByKey = (members: readonly Member[]) =>
  groupBy(
    members.flatMap(({ row }) => row.entries),
    ({ slot }) => (isOfPurchase(slot) ? slot.key! : []),
  );

/** An order has one plan, so its rows must not say different things of it. They may arrive apart. */
function agree(members: readonly Member[]): boolean {
  const stages = members.map(({ standing, row }) =>
    [
      standing === 'ordered' || standing === 'cancelled' ? standing : '',
      row.exchange?.foreignCurrency,
    ].join(),
  );
  const isAlike = (key: RowKey, entries: Entry[]) =>
    entries[0]!.slot.isAmount ||
    /deliveredAt|tracking|store/.test(key) ||
    entries.every(({ value }) => value === entries[0]!.value);
  return (
    new Set(stages).size === 1 && [...entriesByKey(members)].every(([key, entries]) => isAlike(key, entries))
  );
}

/** In a shop's export an order's further lines have only a price, and its first has what was paid for all. */
function continues(run: readonly Member[], row: Row): boolean {
  const lead = run[0]!.row;
  const total = lead.peek<Cents>('purchase.totalPrice') ?? lead.peek<Cents>('paid');
  if (!total || !lead.has('purchase.orderNumber') || !row.peek('price')) return false;
  const listed =
    sumOf(run, (member) => member.row.peek<Cents>('price') ?? 0) + (lead.peek<Cents>('shipping.amount') ?? 0);
  return listed < total && row.entries.every(({ slot }) => slot.key === 'price' || !isOfPurchase(slot));
}

function groupsOf(
  members: readonly Member[],
  { items, orders }: Destination,
  interview: Interview,
): Member[][] {
  const runs: Member[][] = [];
  for (const member of members) {
    const run = runs.at(-1);
    if (run && (member.row.sharesAmount || continues(run, member.row))) run.push(member);
    else runs.push([member]);
  }
  const byNumber = new Map<string, Member[]>();
  const groups: Member[][] = [];
  for (const run of runs) {
    const { row } = run[0]!;
    const key = orderKeyOf({
      store: row.peek<string>('purchase.store') ?? '',
      orderNumber: row.peek<string>('purchase.orderNumber') ?? '',
    });
    if (run.length > 1) groups.push(run);
    else if (key && !byNumber.get(key)?.push(run[0]!)) byNumber.set(key, run);
  }

  // What the journal has already stays as it has it: one order, or separate purchases.
  const known = new Set(byNumber.size > 0 ? orders.map(orderKeyOf) : []);
  const separate = new Set(
    byNumber.size > 0
      ? items.map(({ purchase, deletedAt }) => purchase && !deletedAt && orderKeyOf(purchase))
      : [],
  );
  for (const [key, group] of byNumber) {
    if (group.length < 2 || (!known.has(key) && (separate.has(key) || !agree(group)))) continue;
    const number = group[0]!.row.text('purchase.orderNumber');
    const answer =
      known.has(key) ||
      interview.ask('orders', () => ({
        text: t`Several rows have the same store and order number, such as ${number}. What are they?`,
        options: [
          { value: 'order', label: t`One order` },
          { value: 'apart', label: t`Separate purchases` },
        ],
      }));
    if (answer !== 'apart') groups.push(group);
  }
  return groups.flatMap((group) => batchesOf(group, MAX_ORDER_LINES));
}

/** A shop's export repeats the whole order's total, and its shipping, beside each line's price. */
function repeatsTotal(members: readonly Member[]): boolean {
  const totals = new Set(members.map(({ row }) => row.peek<Cents>('purchase.totalPrice')));
  const [total] = totals;
  const prices = members.map(({ row }) => row.peek<Cents>('price'));
  if (totals.size > 1 || !total || !prices.every(Boolean)) return false;
  const [sum, dearest] = [sumOf(prices, (price) => price!), Math.max(...(prices as Cents[]))];
  // It is nearer to the sum of the prices than to any one of them.
  return Math.abs(total - sum) < Math.abs(total - dearest);
}

function arrivalOf(member: Member, today: Day): PastDay | null {
  const day = member.row.peek<Day | false>('purchase.deliveredAt') || null;
  return day && !(isKnown(day) && day > today) ? day : hasArrived(member.standing) ? UNKNOWN_DAY : null;
}

/** One row that says what they say together: their amounts summed, and of the rest the first. */
function rowOfAll(members: readonly Member[], today: Day): Row {
  const { place, columns, foreignPrice, exchange } = members[0]!.row;
  const byKey = entriesByKey(members);
  // Its rows may stand in several lists.
  const keys = numbered([...columns.keys(), ...byKey.keys()]);
  const all = Object.assign(new Row({ ...place, key: `${place.key}:order` }, keys), {
    foreignPrice,
    exchange,
  });
  const isRepeated = repeatsTotal(members);
  const arrivals = members.map((member) => arrivalOf(member, today));
  for (const [key, entries] of byKey) {
    const first = entries[0]!;
    const isOnce = key !== 'price' && isRepeated && entries.every((entry) => entry.value === first.value);
    let value: Value = first.value;
    if (first.slot.isAmount && !isOnce) {
      const sum = knownSumOf(entries, (entry) => entry.value as Cents | null);
      value = sum && Math.min(MAX_AMOUNT, sum);
    } else if (key === 'purchase.deliveredAt' && arrivals.some(Boolean))
      value = arrivals.every(Boolean) && (arrivals.filter(isKnown).sort().at(-1) ?? UNKNOWN_DAY);
    const isSaid = (entry: Entry) =>
      first.slot.isAmount || entry.value === first.value || /deliveredAt|store|orderNumber/.test(key);
    for (const entry of entries) entry.isUsed = isSaid(entry);
    all.add({
      ...first,
      value,
      inHome: entries.length === 1 ? first.inHome : undefined,
      isUsed: false,
      isKept: false,
    });
  }
  return all;
}

function orderOf(members: readonly Member[], today: Day): OrderOfRows {
  const lead = members[0]!.row;
  const row = rowOfAll(members, today);
  const { standing } =
    members.find((member) => member.standing && !hasArrived(member.standing)) ?? members[0]!;
  const purchase = impliedPurchase(row, standing, today) ?? newPurchase({ deliveredAt: UNKNOWN_DAY });
  lead.remarks.push(...row.leftovers());
  lead.problems.push(...row.problems);

  // A figure that only one row has, or that all repeat, is the whole order's and no line's.
  const hasOwn = (key: RowKey) => members.filter((member) => member.row.peek(key)).length > 1;
  const priceKey = (['price', 'purchase.totalPrice'] as const).find(hasOwn);
  const lineOf = (member: Member) => {
    const arrival = arrivalOf(member, today);
    return {
      price: (priceKey && member.row.peek<Cents>(priceKey)) ?? null,
      deliveredAt: arrival === purchase.deliveredAt ? null : arrival,
    };
  };
  return { row, purchase, lines: new Map(members.map((member) => [member.row, lineOf(member)])) };
}

/** Each row that is part of an order, with that order. */
export function ordersAmong(
  all: readonly Member[],
  journal: Destination,
  interview: Interview,
): Map<Row, OrderOfRows> {
  const members = all.filter(({ row, standing }) => !row.isExported && standing !== 'wished');
  const orders = groupsOf(members, journal, interview).map((group) => orderOf(group, journal.today));
  return new Map(orders.flatMap((order) => [...order.lines.keys()].map((row) => [row, order])));
}
