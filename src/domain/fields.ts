import { t } from '@lingui/core/macro';
import { boolean, number, object, string } from 'yup';
import {
  CARE_LABELS,
  CATEGORY_LABELS,
  CREATION_TYPE_LABELS,
  ENTRY_KIND_LABELS,
  INSTALMENT_KIND_LABELS,
  PAYMENT_STATUS_LABELS,
} from './labels';
import * as kind from './schema/field-kinds';
import type { Field, Fields } from './schema/field-kinds';
import { withRule } from './schema/quick-tests';
import type {
  CareKind,
  Category,
  Character,
  Creation,
  CreationType,
  Day,
  Details,
  Entry,
  EntryKind,
  Instalment,
  InstalmentKind,
  ItemCore,
  MakeupSession,
  Order,
  OrderLine,
  PaymentStatus,
  PhotoFocus,
  Purchase,
  Sale,
  Wish,
} from './types';

export const MAX_ITEM_NAME = 80;
export const MAX_ORDER_LINES = 200;
export const MAX_CHARACTER_NAME = 60;
export const MAX_FEE_LABEL = 40;
export const MAX_LINK = 2000;
const MAX_ENTRY_PHOTOS = 20;

const TIMESTAMPS = { createdAt: kind.instant(() => t`Added`), updatedAt: kind.instant(() => t`Updated`) };

const percent = number().required().min(0).max(100);
const focuses = kind.list<PhotoFocus>(
  () => t`Photo focus`,
  object({ photoId: kind.idSchema, x: percent, y: percent }),
  'photoId',
);

export const ITEM_FIELDS: Fields<ItemCore> = {
  id: kind.id,
  name: kind.name(MAX_ITEM_NAME),
  category: kind.choice<Category>(() => t`Category`, CATEGORY_LABELS, 'head'),
  photoIds: kind.photos(() => t`Photos`),
  focuses,
  tags: kind.list(() => t`Tags`, kind.lineSchema()),
  notes: kind.notes(() => t`Notes`),
  ocIds: kind.links(() => t`Characters`, 'characters'),
  fitMarks: kind.list(
    () => t`Tried on`,
    object({ itemId: kind.idSchema, fits: boolean().defined() }),
    'itemId',
  ),
  makeupWishes: kind.notes(() => t`My wishes`),
  referenceIds: kind.photos(() => t`Reference photos`),
  importKey: {
    ...kind.line(() => t`Spreadsheet row`),
    reconcile: (here, there) => (here > there ? here : there),
  },
  ...TIMESTAMPS,
  deletedAt: kind.optionalInstant(() => t`Deleted`),
};

const receiptIds = kind.photos(() => t`Receipts`);
const expectedDelivery = kind.day(() => t`Expected delivery`);

export const PURCHASE_FIELDS: Fields<Omit<Purchase, 'instalments'>> = {
  store: kind.line(() => t`Store`),
  totalPrice: kind.amount(() => t`Total price`),
  foreignPrice: kind.line(() => t`Price in another currency`),
  foreignCurrency: kind.currency(() => t`Priced in`),
  foreignTotal: kind.foreignAmount(() => t`Foreign price`),
  rate: kind.rate(() => t`Exchange rate`),
  homeCurrency: kind.currency(() => t`Converted to`),
  orderDate: kind.day(() => t`Order date`),
  expectedDelivery,
  estimate: kind.line(() => t`Shop’s estimate`),
  earlierPromises: kind.list(() => t`Promised earlier`, expectedDelivery.schema.nonNullable()),
  shippedAt: kind.pastDay(() => t`Shipped on`),
  disputeUntil: kind.day(() => t`Last day to dispute`),
  receiptIds,
  deliveredAt: kind.pastDay(() => t`Delivered on`),
  orderNumber: kind.line(() => t`Order number`),
  trackingNumber: kind.line(() => t`Tracking number`),
  manualStatus: kind.choice<PaymentStatus | null>(() => t`Payment status`, PAYMENT_STATUS_LABELS, null),
  cancelledAt: kind.pastDay(() => t`Cancelled on`),
  refund: kind.amount(() => t`Refund`),
  earlierRefund: kind.amount(() => t`Refund before cancelling`),
};

export const ORDER_LINE_FIELDS: Fields<OrderLine> = {
  itemId: kind.id,
  price: kind.amount(() => t`Price`),
  deliveredAt: PURCHASE_FIELDS.deliveredAt,
};

export const ORDER_FIELDS: Fields<Omit<Order, 'instalments'>> = {
  id: kind.id,
  name: kind.line(() => t`Name of the order`, kind.lineSchema(MAX_ITEM_NAME)),
  ...PURCHASE_FIELDS,
  lines: {
    ...kind.list<OrderLine>(() => t`Items`, object(), 'itemId'),
    entries: ORDER_LINE_FIELDS,
    schema: withRule<OrderLine[]>(
      kind.listSchema(
        kind.entrySchema(ORDER_LINE_FIELDS),
        MAX_ORDER_LINES,
        () => t`An order holds at most ${MAX_ORDER_LINES} items`,
      ),
      () => t`An item stands only once on an order`,
      (lines) => new Set(lines.map((line) => line?.itemId)).size === lines.length,
    ),
  },
  importKey: ITEM_FIELDS.importKey,
  ...TIMESTAMPS,
};

export const INSTALMENT_FIELDS: Fields<Instalment> = {
  id: kind.id,
  kind: kind.choice<InstalmentKind>(() => t`Kind of payment`, INSTALMENT_KIND_LABELS, 'final'),
  label: kind.line(() => t`What it is for`, kind.lineSchema(MAX_FEE_LABEL)),
  amount: kind.amount(() => t`Amount`),
  foreignAmount: kind.foreignAmount(() => t`Foreign amount`),
  dueDate: kind.day(() => t`Due date`),
  paidAt: kind.pastDay(() => t`Paid on`),
  remind: kind.flag(() => t`Remind me`),
  addedToTotal: kind.flag(() => t`Added to the total`),
  followsPrice: kind.flag(() => t`Follows the price`),
};

export const MAKEUP_FIELDS: Fields<MakeupSession> = {
  id: kind.id,
  artist: kind.line(() => t`Artist`),
  fee: kind.amount(() => t`Fee`),
  depositPaid: kind.amount(() => t`Paid so far`),
  sentAt: kind.day(() => t`Sent on`),
  expectedReturn: kind.day(() => t`Expected back`),
  returnedAt: kind.pastDay(() => t`Returned on`),
  beforePhotoIds: kind.photos(() => t`Before`),
  afterPhotoIds: kind.photos(() => t`After`),
  receiptIds,
  notes: kind.notes(() => t`Makeup notes`),
};

export const SALE_FIELDS: Fields<Sale> = {
  price: kind.amount(() => t`Sale price`),
  fees: kind.amount(() => t`Fees`),
  soldAt: kind.day(() => t`Sold on`),
  channel: kind.line(() => t`Sold through`),
  buyerNote: kind.notes(() => t`Buyer note`),
  buyerTakesOver: kind.flag(() => t`Buyer takes over`),
};

export const CREATION_FIELDS: Fields<Creation> = {
  type: kind.choice<CreationType>(() => t`How it was made`, CREATION_TYPE_LABELS, 'diy'),
  maker: kind.line(() => t`Made by`),
  materialsCost: kind.amount(() => t`Materials cost`),
  startedAt: kind.day(() => t`Started on`),
  finishedAt: kind.day(() => t`Finished on`),
  notes: kind.notes(() => t`Creation notes`),
};

export const DETAILS_FIELDS: Fields<Details> = {
  maker: kind.line(() => t`Maker`),
  sculpt: kind.line(() => t`Sculpt`),
  scale: kind.line(() => t`Scale`),
  resin: kind.line(() => t`Resin colour`),
  colour: kind.line(() => t`Colour`),
  headGirth: kind.line(() => t`Head girth`),
  wigSize: kind.line(() => t`Wig size`),
  eyeSize: kind.line(() => t`Eye size`),
  neckGirth: kind.line(() => t`Neck girth`),
  footLength: kind.line(() => t`Foot length`),
  edition: kind.line(() => t`Edition number`),
  place: kind.line(() => t`Kept in`),
  estimatedValue: kind.amount(() => t`Estimated value`),
  condition: kind.line(() => t`Condition`),
  flaws: kind.notes(() => t`Flaws`),
  hasBox: kind.answer(() => t`Original box`),
  hasCertificate: kind.answer(() => t`Certificate`),
};

export const WISH_FIELDS: Fields<Wish> = {
  expectedPrice: kind.amount(() => t`Expected price`),
  closesAt: kind.day(() => t`Orders close`),
  link: kind.line(() => t`Link`, kind.lineSchema(MAX_LINK)),
};

export const CHARACTER_FIELDS: Fields<Character> = {
  id: kind.id,
  name: kind.name(MAX_CHARACTER_NAME),
  photoIds: kind.photos(() => t`Portraits`),
  focuses,
  profile: kind.notes(() => t`Profile`),
  traits: kind.list(() => t`Traits`, object({ key: kind.lineSchema(), value: kind.lineSchema() }), 'key'),
  ...TIMESTAMPS,
};

const entryDay = kind.day(() => t`Date`);

export const ENTRY_FIELDS: Fields<Entry> = {
  id: kind.id,
  day: {
    ...entryDay,
    schema: entryDay.schema.nonNullable(() => t`Enter a whole, real date`),
    blank: '',
  } as Field<Day>,
  kind: kind.choice<EntryKind>(() => t`Kind of entry`, ENTRY_KIND_LABELS, 'note'),
  text: kind.notes(() => t`Words`),
  care: {
    ...kind.list<CareKind>(() => t`What was done`, string().defined().oneOf(Object.keys(CARE_LABELS))),
    options: CARE_LABELS,
  },
  photoIds: kind.photos(() => t`Photos`, MAX_ENTRY_PHOTOS),
  focuses,
  itemIds: kind.links(() => t`Items`, 'items'),
  ocIds: ITEM_FIELDS.ocIds,
  ...TIMESTAMPS,
  deletedAt: ITEM_FIELDS.deletedAt,
};
