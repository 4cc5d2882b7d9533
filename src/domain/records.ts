import { newId } from '@/platform/new-id';
import { blankOf } from './field-kinds';
import * as fields from './fields';
import { addedBy } from './payments/instalments';
import type {
  Cents,
  Character,
  Creation,
  Details,
  Instalment,
  InstalmentKind,
  Item,
  MakeupSession,
  Purchase,
  Sale,
  Wish,
} from './types';

/** A maker of records: blank but for the values that it is given. */
type Maker<Shape> = (values?: Partial<Shape>) => Shape;

function maker<Shape>(blank: Shape, fresh?: () => Partial<Shape>): Maker<Shape> {
  return (values) => ({ ...blank, ...fresh?.(), ...values });
}

// A record that has not been saved carries this until the journal stamps it.
const UNSAVED = new Date(0).toISOString();
const identity = () => ({ id: newId(), createdAt: UNSAVED, updatedAt: UNSAVED });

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
export const newPurchase: Maker<Purchase> = maker<Purchase>({
  ...blankOf(fields.PURCHASE_FIELDS),
  instalments: [],
});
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
  return { ...BLANK_INSTALMENT, id: newId(), kind, remind: canRemind(kind), ...values };
}

/** Without the fees that were added to it, since their rows are not copied and would be added again. */
function priceToCopy({
  cancelledAt,
  totalBeforeCancelling,
  totalPrice,
  instalments,
}: Purchase): Cents | null {
  if (cancelledAt) return totalBeforeCancelling;
  return totalPrice === null ? null : Math.max(0, totalPrice - addedBy(instalments));
}

/** Another of the same thing: what it is and where it is sold, without this one's history. */
export function duplicateOf(item: Item): Item {
  const { name, category, photoIds, tags, notes, details, wish, purchase } = item;
  return newItem({
    name,
    category,
    photoIds,
    tags,
    notes,
    details,
    wish: wish && { ...wish, closesAt: null },
    purchase: purchase && newPurchase({ store: purchase.store, totalPrice: priceToCopy(purchase) }),
  });
}

export const photoIdsOf = (item: Item): string[] => item.photoIds;

/** The fields of `edited` that differ from those of `initial`. */
export const changedFields = <Shape extends object>(edited: Shape, initial: Shape): Partial<Shape> =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(initial[key as keyof Shape]),
    ),
  ) as Partial<Shape>;
