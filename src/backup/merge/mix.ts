import { t } from '@lingui/core/macro';
import { formatDay } from '@/domain/days';
import * as fields from '@/domain/fields';
import { MODULE_LABELS } from '@/domain/labels';
import { addedBy, byKind, instalmentTitle } from '@/domain/payments/instalments';
import type { Character, Id, Instalment, Item, MakeupSession, Purchase } from '@/domain/types';
import { factsOf, mapPair, Mixer, onBothSides, type Choose, type Fact, type Pair } from './difference';
import { uniteLists } from './keep-both';

const sessionTitle = ({ artist, sentAt }: MakeupSession) =>
  [MODULE_LABELS.makeup(), artist, sentAt && formatDay(sentAt)].filter(Boolean).join(' · ');

function mixRows<Row extends { id: Id }>(
  mixer: Mixer,
  described: object,
  lists: Pair<Row[]>,
  titleOf: (row: Row) => string,
): Row[] {
  const ids = mapPair(lists, (rows) => rows.map((row) => row.id));
  return uniteLists(ids.here, ids.there).flatMap((id) => {
    const rows = mapPair(lists, (list) => list.find((row) => row.id === id) ?? null);
    return mixer.within(id, titleOf((rows.here ?? rows.there)!)).optional(described, rows) ?? [];
  });
}

function purchaseFacts(purchase: Purchase): Fact[] {
  const { amount, dueDate, paidAt } = fields.INSTALMENT_FIELDS;
  const payments = purchase.instalments.flatMap((row) => [
    { field: { ...amount, label: () => instalmentTitle(purchase, row) }, value: row.amount },
    ...factsOf({ dueDate, paidAt }, row),
  ]);
  return [...factsOf(fields.PURCHASE_FIELDS, purchase), ...payments];
}

const withFees = (purchase: Purchase, sign: 1 | -1): Purchase => ({
  ...purchase,
  totalPrice:
    purchase.totalPrice === null ? null : purchase.totalPrice + sign * addedBy(purchase.instalments),
});

const cancellingOf = ({ cancelledAt, refund, totalBeforeCancelling, paidBeforeCancelling }: Purchase) =>
  [cancelledAt, refund, totalBeforeCancelling, paidBeforeCancelling].join();

function mixPurchases(mixer: Mixer, pair: Pair<Purchase | null>): Purchase | null {
  // Cancelling rewrites the total and every payment from one another, so no mix of them would add up.
  if (!onBothSides(pair) || cancellingOf(pair.here) !== cancellingOf(pair.there))
    return mixer.asWhole(pair, purchaseFacts);
  const rows = mapPair(pair, (purchase) => purchase.instalments);
  // A fee that was added to the total takes the total with it, so only the price without such fees is asked about.
  const prices = mapPair(pair, (purchase) => withFees(purchase, -1));
  const totalPrice = { ...fields.PURCHASE_FIELDS.totalPrice };
  if (addedBy([...rows.here, ...rows.there]) > 0) totalPrice.label = () => t`Price before added fees`;
  const order = mixer.byField({ ...fields.PURCHASE_FIELDS, totalPrice }, prices);
  const titleOf = (row: Instalment) => instalmentTitle(rows.here.includes(row) ? pair.here : pair.there, row);
  const instalments = mixRows(mixer, fields.INSTALMENT_FIELDS, rows, titleOf).sort(byKind);
  return withFees({ ...order, instalments }, 1);
}

export function mixItems(pair: Pair<Item>, choose: Choose): Item {
  const mixer = new Mixer(choose, pair.here.id);
  const of = <Name extends keyof Item>(name: Name) => mapPair(pair, (item) => item[name]);
  const within = (name: keyof typeof MODULE_LABELS) => mixer.within(name, MODULE_LABELS[name]());
  const { importKey, ...asked } = fields.ITEM_FIELDS;
  const core = mixer.byField(
    asked,
    mapPair(pair, (item) => ({ ...item, ocIds: [...item.ocIds].sort() })),
  );
  return {
    ...core,
    importKey: pair.here.importKey || pair.there.importKey,
    // Keeping both lists must not leave two verdicts on one pair.
    fitMarks: [...new Map(core.fitMarks.map((mark) => [mark.itemId, mark])).values()],
    purchase: mixPurchases(within('purchase'), of('purchase')),
    makeup: mixRows(within('makeup'), fields.MAKEUP_FIELDS, of('makeup'), sessionTitle),
    sale: within('sale').optional(fields.SALE_FIELDS, of('sale')),
    creation: within('creation').optional(fields.CREATION_FIELDS, of('creation')),
    details: within('details').optional(fields.DETAILS_FIELDS, of('details')),
    wish: within('wish').optional(fields.WISH_FIELDS, of('wish')),
  };
}

export const mixCharacters = (pair: Pair<Character>, choose: Choose): Character =>
  new Mixer(choose, pair.here.id).byField(fields.CHARACTER_FIELDS, pair);
