import { newId } from '@/platform/new-id';
import * as fields from './fields';
import { blankOf } from './schema/field-kinds';
import type {
  Character,
  Creation,
  Details,
  Entry,
  Instalment,
  InstalmentKind,
  Item,
  MakeupSession,
  Order,
  Purchase,
  Sale,
  Wish,
} from './types';

/** A maker of records: blank but for the values that it is given. */
type Maker<Shape> = (values?: Partial<Shape>) => Shape;

function maker<Shape>(blank: Shape, fresh?: (given?: Partial<Shape>) => Partial<Shape>): Maker<Shape> {
  return (values) => ({ ...blank, ...fresh?.(values), ...values });
}

// A record that has not been saved carries this until the journal stamps it.
const UNSAVED = new Date(0).toISOString();
const identity = (given?: { id?: string }) => ({
  id: given?.id ?? newId(),
  createdAt: UNSAVED,
  updatedAt: UNSAVED,
});

export const NO_MODULES: Pick<Item, 'purchase' | 'makeup' | 'sale' | 'creation' | 'details' | 'wish'> = {
  purchase: null,
  makeup: [],
  sale: null,
  creation: null,
  details: null,
  wish: null,
};

export const newItem: Maker<Item> = maker<Item>({ ...blankOf(fields.ITEM_FIELDS), ...NO_MODULES }, identity);
export const newCharacter: Maker<Character> = maker<Character>(blankOf(fields.CHARACTER_FIELDS), identity);
export const newEntry: (values: Partial<Entry> & Pick<Entry, 'day'>) => Entry = maker<Entry>(
  blankOf(fields.ENTRY_FIELDS),
  identity,
);
export const newPurchase: Maker<Purchase> = maker<Purchase>({
  ...blankOf(fields.PURCHASE_FIELDS),
  instalments: [],
});
export const newOrder: Maker<Order> = maker<Order>(
  { ...blankOf(fields.ORDER_FIELDS), instalments: [] },
  identity,
);
export const newMakeupSession: Maker<MakeupSession> = maker<MakeupSession>(
  blankOf(fields.MAKEUP_FIELDS),
  () => ({ id: newId() }),
);
export const newSale: Maker<Sale> = maker(blankOf(fields.SALE_FIELDS));
export const newCreation: Maker<Creation> = maker(blankOf(fields.CREATION_FIELDS));
export const newDetails: Maker<Details> = maker(blankOf(fields.DETAILS_FIELDS));
export const newWish: Maker<Wish> = maker(blankOf(fields.WISH_FIELDS));

const BLANK_INSTALMENT = blankOf(fields.INSTALMENT_FIELDS);

export const canRemind = (kind: InstalmentKind): kind is 'final' | 'shipping' =>
  kind === 'final' || kind === 'shipping';

export function newInstalment(kind: InstalmentKind, values?: Partial<Instalment>): Instalment {
  return { ...BLANK_INSTALMENT, id: values?.id ?? newId(), kind, remind: canRemind(kind), ...values };
}
