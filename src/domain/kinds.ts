// The one list of record kinds. Storage, the write path, undo, backup, merge and photo upkeep loop over it.
import { t } from '@lingui/core/macro';
import { formatDay } from './days';
import * as fields from './fields';
import { CATEGORY_LABELS, ENTRY_KIND_LABELS, ORDER_LABEL } from './labels';
import * as modules from './modules';
import { itemEventDates } from './schema/chronology';
import { dayOrder } from './schema/rules';
import { defineShape, listOf, optional, type Shape } from './schema/shape';
import { dotted, openingOf } from './text';
import type { Character, Entry, Id, Instant, Item, ItemCore, Order } from './types';

export interface StoredRecord {
  id: Id;
  createdAt: Instant;
  updatedAt: Instant;
  /** A kind that has this field waits in "Recently deleted" before it is purged. */
  deletedAt?: Instant | null;
}

export interface RecordKind<Value extends StoredRecord = StoredRecord> extends Shape<Value> {
  /** The column by which the rows of its parts name it. */
  ownerKey: string;
  /** What sort of thing it is, in a word. */
  labelOf(record: Value): string;
  /** The records that it stays for. It is purged with the last of them, and comes back with the first. */
  keptFor?(record: Value): Id[];
}

export interface Records {
  items: Item;
  characters: Character;
  orders: Order;
  entries: Entry;
}

export type KindName = keyof Records;

export const KINDS: { [Name in KindName]: RecordKind<Records[Name]> } = {
  items: {
    ...defineShape<Item, Exclude<keyof Item, keyof ItemCore>>(
      {
        table: 'items',
        fields: fields.ITEM_FIELDS,
        titleOf: ({ name }) => name,
        eventDates: itemEventDates,
        rules: [
          dayOrder(
            'sale.soldAt',
            () => t`It cannot be sold before it was ordered`,
            ({ purchase, sale }) => [purchase?.orderDate, sale?.soldAt],
          ),
          {
            path: 'wish',
            message: () => t`It cannot be both wished for and purchased`,
            isBrokenBy: ({ wish, purchase }) => Boolean(wish && purchase),
          },
        ],
      },
      {
        purchase: optional(modules.PURCHASE),
        makeup: listOf(modules.MAKEUP_SESSION),
        sale: optional(modules.SALE),
        creation: optional(modules.CREATION),
        details: optional(modules.DETAILS),
        wish: optional(modules.WISH),
      },
    ),
    ownerKey: 'itemId',
    labelOf: ({ category }) => CATEGORY_LABELS[category](),
  },
  characters: {
    ...defineShape<Character>({ table: 'ocs', fields: fields.CHARACTER_FIELDS, titleOf: ({ name }) => name }),
    ownerKey: 'ocId',
    labelOf: () => t`Character`,
  },
  orders: {
    ...(modules.PURCHASE as Shape as Shape<Order>),
    table: 'orders',
    fields: fields.ORDER_FIELDS,
    titleOf: ({ name, store }) => name || store || ORDER_LABEL(),
    ownerKey: 'orderId',
    labelOf: ORDER_LABEL,
    keptFor: ({ lines }) => lines.map(({ itemId }) => itemId),
  },
  entries: {
    ...defineShape<Entry>({
      table: 'entries',
      fields: fields.ENTRY_FIELDS,
      titleOf: ({ day, text }) => dotted(formatDay(day), openingOf(text)),
      eventDates: ({ day }) => [{ path: 'day', day }],
    }),
    ownerKey: 'entryId',
    labelOf: ({ kind }) => ENTRY_KIND_LABELS[kind](),
  },
};
