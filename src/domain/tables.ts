import type { Field } from './field-kinds';
import * as fields from './fields';
import { NO_MODULES } from './records';
import type {
  Creation,
  Details,
  Id,
  Instalment,
  Item,
  ItemCore,
  MakeupSession,
  Purchase,
  Sale,
  Wish,
} from './types';

type RowsOf<Module> = (Module & { itemId: Id })[];

/** Items taken apart into flat tables, as the database and `data.json` hold them. */
export interface ItemTables {
  items: ItemCore[];
  purchases: RowsOf<Omit<Purchase, 'instalments'>>;
  instalments: RowsOf<Instalment>;
  makeupSessions: RowsOf<MakeupSession>;
  sales: RowsOf<Sale>;
  creations: RowsOf<Creation>;
  details: RowsOf<Details>;
  wishes: RowsOf<Wish>;
}

const ofItem = <Module>(module: Module) => ({ itemId: fields.ITEM_FIELDS.id, ...module });

/** Each table's columns. A table comes after those that it refers to. */
export const ITEM_TABLES: Record<keyof ItemTables, Record<string, Field>> = {
  items: fields.ITEM_FIELDS,
  purchases: ofItem(fields.PURCHASE_FIELDS),
  instalments: ofItem(fields.INSTALMENT_FIELDS),
  makeupSessions: ofItem(fields.MAKEUP_FIELDS),
  sales: ofItem(fields.SALE_FIELDS),
  creations: ofItem(fields.CREATION_FIELDS),
  details: ofItem(fields.DETAILS_FIELDS),
  wishes: ofItem(fields.WISH_FIELDS),
};

export const ITEM_TABLE_NAMES = Object.keys(ITEM_TABLES) as (keyof ItemTables)[];

export function toTables(items: readonly Item[]): ItemTables {
  const tables: ItemTables = {
    items: [],
    purchases: [],
    instalments: [],
    makeupSessions: [],
    sales: [],
    creations: [],
    details: [],
    wishes: [],
  };
  for (const { purchase, makeup, sale, creation, details, wish, ...core } of items) {
    const itemId = core.id;
    tables.items.push(core);
    if (purchase) {
      const { instalments, ...order } = purchase;
      tables.purchases.push({ itemId, ...order });
      for (const instalment of instalments) tables.instalments.push({ itemId, ...instalment });
    }
    for (const session of makeup) tables.makeupSessions.push({ itemId, ...session });
    if (sale) tables.sales.push({ itemId, ...sale });
    if (creation) tables.creations.push({ itemId, ...creation });
    if (details) tables.details.push({ itemId, ...details });
    if (wish) tables.wishes.push({ itemId, ...wish });
  }
  return tables;
}

/** Every row must belong to an item in `tables`, and every instalment to a purchase. */
export function fromTables(tables: ItemTables): Item[] {
  const items = new Map<Id, Item>();
  const itemOf = (id: Id) => items.get(id)!;
  for (const core of tables.items) items.set(core.id, { ...core, ...NO_MODULES, makeup: [] });
  for (const { itemId, ...order } of tables.purchases)
    itemOf(itemId).purchase = { ...order, instalments: [] };
  for (const { itemId, ...instalment } of tables.instalments)
    itemOf(itemId).purchase!.instalments.push(instalment);
  for (const { itemId, ...session } of tables.makeupSessions) itemOf(itemId).makeup.push(session);
  for (const { itemId, ...sale } of tables.sales) itemOf(itemId).sale = sale;
  for (const { itemId, ...creation } of tables.creations) itemOf(itemId).creation = creation;
  for (const { itemId, ...details } of tables.details) itemOf(itemId).details = details;
  for (const { itemId, ...wish } of tables.wishes) itemOf(itemId).wish = wish;
  return [...items.values()];
}
