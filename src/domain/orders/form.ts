// An order while it is edited. Its lines may be items that do not exist yet.
import { t } from '@lingui/core/macro';
import { newId } from '@/platform/new-id';
import { ITEM_FIELDS, MAX_ITEM_NAME, MAX_ORDER_LINES, ORDER_FIELDS, ORDER_LINE_FIELDS } from '../fields';
import { CATEGORY_LABELS, ORDER_LABEL } from '../labels';
import { PURCHASE } from '../modules';
import { asTheShopSees, atRate, isForeign, type Exchange } from '../payments/foreign';
import { barePriceOf } from '../payments/instalments';
import { newPurchase } from '../records';
import { purchaseEventDates } from '../schema/chronology';
import * as kind from '../schema/field-kinds';
import { defineShape, listOf, optional, type Shape } from '../schema/shape';
import { countCharacters } from '../text';
import type { Category, Cents, Day, Id, Item, Order, OrderLine, Purchase } from '../types';

export interface FormLine
  extends Omit<OrderLine, 'itemId'>, Pick<Item, 'id' | 'name' | 'category' | 'photoIds'> {
  /** Saving makes an item of it. Otherwise `id` names one, and only the price and the day count. */
  isNew: boolean;
}

export interface OrderForm {
  id: Id;
  name: string;
  purchase: Purchase;
  lines: FormLine[];
}

export const LINE_FIELDS: kind.Fields<FormLine> = {
  id: kind.id,
  isNew: kind.flag(() => t`New item`),
  name: kind.line(ITEM_FIELDS.name.label, kind.lineSchema(MAX_ITEM_NAME)),
  category: ITEM_FIELDS.category,
  photoIds: ITEM_FIELDS.photoIds,
  price: ORDER_LINE_FIELDS.price,
  deliveredAt: ORDER_LINE_FIELDS.deliveredAt,
};

export const ORDER_FORM: Shape<OrderForm> = defineShape<OrderForm, 'purchase' | 'lines'>(
  {
    table: '',
    fields: { id: kind.id, name: ORDER_FIELDS.name },
    titleOf: ORDER_LABEL,
    rules: [
      {
        path: 'lines',
        message: () => t`Add at least one item`,
        isBrokenBy: ({ lines }) => lines.length === 0,
      },
      {
        path: 'lines',
        message: () => t`An order holds at most ${MAX_ORDER_LINES} items`,
        isBrokenBy: ({ lines }) => lines.length > MAX_ORDER_LINES,
      },
    ],
    eventDates: ({ purchase, lines }, findItem) => [
      ...purchaseEventDates(purchase),
      ...lines.flatMap(({ id }) => {
        const item = findItem(id);
        return item?.sale && !item.purchase
          ? { path: 'purchase.orderDate', day: purchase.orderDate, sold: item.sale.soldAt }
          : [];
      }),
      ...lines.map(({ deliveredAt }, place) => ({
        path: `lines[${place}].deliveredAt`,
        day: deliveredAt,
        ordered: purchase.orderDate,
      })),
    ],
  },
  {
    purchase: optional(PURCHASE),
    lines: listOf(defineShape<FormLine>({ table: '', fields: LINE_FIELDS, titleOf: ({ name }) => name })),
  },
);

const BLANK_LINE = kind.blankOf(LINE_FIELDS);

/** With no category the line fails validation until one is picked. */
export const newLine = (category: Category = '' as Category): FormLine => ({
  ...BLANK_LINE,
  id: newId(),
  isNew: true,
  category,
});

/** A wish's price is in the journal's currency, so a foreign order does not take it. */
export const lineFor = ({ id, wish }: Item, order?: Purchase): FormLine => ({
  ...BLANK_LINE,
  id,
  price: order && isForeign(order) ? null : (wish?.expectedPrice ?? null),
});

/**
 * A line's price once the order's currency changes `from` one `to` another. It goes the way of the total: what was
 * just typed was meant in the new currency, and what cannot be converted is NaN, which has to be entered again.
 * `known` is the price in the journal's currency that the line came with.
 */
export function priceAfterCurrencyChange(
  price: Cents | null,
  known: Cents | null,
  from: Exchange,
  to: Exchange,
): Cents | null {
  if (price === null || price === 0) return price;
  if (isForeign(to)) return !isForeign(from) && price === known ? NaN : price;
  return atRate(from, price) ?? known ?? NaN;
}

export const FULL_SET: readonly Category[] = ['doll', 'wig', 'eyeball', 'clothes', 'shoes'];

/** What a new item is called if its name is left empty. */
export function usualName(orderName: string, category: Category): string {
  const [order, part] = [orderName.trim(), CATEGORY_LABELS[category]?.() ?? ''];
  const name = category === 'doll' ? order : `${order} · ${part}`;
  return order && part && countCharacters(name) <= MAX_ITEM_NAME ? name : part;
}

export const blankOrderForm = (today: Day): OrderForm => ({
  id: newId(),
  name: '',
  purchase: newPurchase({ orderDate: today }),
  lines: [],
});

/** An item's purchase as the beginning of an order, with a line for the next item. */
export const formGrownFrom = (item: Item, purchase: Purchase): OrderForm => ({
  id: newId(),
  name: '',
  purchase,
  lines: [{ ...lineFor(item), price: barePriceOf(asTheShopSees(purchase)) }, newLine()],
});

export const formOf = ({ id, name, lines, createdAt, updatedAt, ...purchase }: Order): OrderForm => ({
  id,
  name,
  purchase,
  lines: lines.map(({ itemId, ...line }) => ({ ...BLANK_LINE, ...line, id: itemId })),
});
