export type Id = string;
/** A whole number of hundredths, so that sums are exact. */
export type Cents = number;
/** A calendar day, `YYYY-MM-DD`. It never moves with the time zone. */
export type Day = string;
/** The day on which something happened, or `'unknown'`: it happened, but nobody remembers when. */
export type PastDay = Day;
/** ISO 8601 in UTC. */
export type Instant = string;
/** What one of a foreign currency costs, as an exact decimal such as "0.128". Empty where it is not known. */
export type Rate = string;

export const CATEGORIES = [
  'doll',
  'head',
  'body',
  'eyeball',
  'wig',
  'clothes',
  'shoes',
  'accessory',
  'dollhouse',
  'diy_kit',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const STATUSES = ['owned', 'awaiting_payment', 'awaiting_delivery', 'at_makeup', 'sold'] as const;
export type Status = (typeof STATUSES)[number];

export const PAYMENT_STATUSES = ['unpaid', 'deposit_paid', 'paid'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const INSTALMENT_KINDS = ['deposit', 'final', 'shipping', 'other'] as const;
export type InstalmentKind = (typeof INSTALMENT_KINDS)[number];

export const CREATION_TYPES = ['diy', 'custom_commission'] as const;
export type CreationType = (typeof CREATION_TYPES)[number];

export type EntryKind = 'note' | 'look' | 'care';

export type CareKind = 'restrung' | 'cleaned' | 'repaired' | 'yellowing';

// Throughout, a null amount is "not known yet", which is not the same as 0.

export interface Instalment {
  id: Id;
  kind: InstalmentKind;
  /** What a fee is for, such as "Customs". */
  label: string;
  amount: Cents | null;
  /** In the purchase's foreign currency. Until it is paid, `amount` is this at the rate. */
  foreignAmount: Cents | null;
  dueDate: Day | null;
  paidAt: PastDay | null;
  remind: boolean;
  /** This fee raised the total price, so changing or removing it moves the total back. */
  addedToTotal: boolean;
  /** The single payment of "Already have it" or "Paid in full", which follows a correction of the price. */
  followsPrice: boolean;
}

export interface Purchase {
  store: string;
  totalPrice: Cents | null;
  /** A memo such as "KRW 650,000", never summed. */
  foreignPrice: string;
  /** Empty, unless it is priced in another currency. Then `totalPrice` follows the foreign total and the payments. */
  foreignCurrency: string;
  /** Without the fees that were added to the total. */
  foreignTotal: Cents | null;
  rate: Rate;
  /** The journal's currency, which the rate leads to and is rounded for. */
  homeCurrency: string;
  orderDate: Day | null;
  expectedDelivery: Day | null;
  /** The shop's words, such as "90 to 120 days", of which `expectedDelivery` is the last day. */
  estimate: string;
  /** The expected deliveries that it had before, the first one first. */
  earlierPromises: Day[];
  shippedAt: PastDay | null;
  disputeUntil: Day | null;
  receiptIds: Id[];
  deliveredAt: PastDay | null;
  orderNumber: string;
  trackingNumber: string;
  /** Counts only while there are no instalments. */
  manualStatus: PaymentStatus | null;
  cancelledAt: PastDay | null;
  /** All that came back, with or without a cancellation. */
  refund: Cents | null;
  /** The refund as it stood before the cancellation, which reopening goes back to. */
  earlierRefund: Cents | null;
  instalments: Instalment[];
}

export interface OrderLine {
  /** It may name an item that is gone, whose share stays in the order. */
  itemId: Id;
  /** In the currency that the order is priced in. */
  price: Cents | null;
  /** Only where it came before the rest. */
  deliveredAt: PastDay | null;
}

/** One purchase that several items share. */
export interface Order extends Purchase {
  id: Id;
  /** Empty where it goes by its items' names. */
  name: string;
  lines: OrderLine[];
  /** As an item's. */
  importKey: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface MakeupSession {
  id: Id;
  artist: string;
  fee: Cents | null;
  /** What has been paid so far. */
  depositPaid: Cents | null;
  sentAt: Day | null;
  expectedReturn: Day | null;
  returnedAt: PastDay | null;
  beforePhotoIds: Id[];
  afterPhotoIds: Id[];
  receiptIds: Id[];
  notes: string;
}

export interface Sale {
  soldAt: Day | null;
  price: Cents | null;
  fees: Cents | null;
  channel: string;
  buyerNote: string;
  /** The purchase's unpaid rows are the buyer's. */
  buyerTakesOver: boolean;
}

export interface Creation {
  type: CreationType;
  maker: string;
  materialsCost: Cents | null;
  startedAt: Day | null;
  finishedAt: Day | null;
  notes: string;
}

/** Sizes are kept as they were typed. */
export interface Details {
  maker: string;
  sculpt: string;
  scale: string;
  resin: string;
  colour: string;
  headGirth: string;
  wigSize: string;
  eyeSize: string;
  neckGirth: string;
  footLength: string;
  /** Its number in a limited run, such as "12/50". */
  edition: string;
  condition: string;
  flaws: string;
  place: string;
  hasBox: boolean | null;
  hasCertificate: boolean | null;
  estimatedValue: Cents | null;
}

export interface Wish {
  expectedPrice: Cents | null;
  link: string;
  closesAt: Day | null;
}

/** The owner's own verdict on a pair of items, which overrides their sizes. */
export interface FitMark {
  itemId: Id;
  fits: boolean;
}

/** What the crops of one photo keep, in per cent from its left and its top. */
export interface PhotoFocus {
  photoId: Id;
  x: number;
  y: number;
}

export interface ItemCore {
  id: Id;
  name: string;
  category: Category;
  photoIds: Id[];
  focuses: PhotoFocus[];
  tags: string[];
  notes: string;
  ocIds: Id[];
  fitMarks: FitMark[];
  /** What she wrote and chose for its face-up brief. */
  makeupWishes: string;
  referenceIds: Id[];
  /** What its spreadsheet row said, in short, so that importing again knows the row and what has changed in it. */
  importKey: string;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

/** An item with all its modules. Never changed in place: an edit makes a new value. */
export interface Item extends ItemCore {
  purchase: Purchase | null;
  makeup: MakeupSession[];
  sale: Sale | null;
  creation: Creation | null;
  details: Details | null;
  wish: Wish | null;
}

export interface Trait {
  key: string;
  value: string;
}

/** An original character (OC). Its parts are the items whose `ocIds` name it. */
export interface Character {
  id: Id;
  name: string;
  photoIds: Id[];
  focuses: PhotoFocus[];
  profile: string;
  traits: Trait[];
  createdAt: Instant;
  updatedAt: Instant;
}

/** A page of the diary. Of a look, `itemIds` are what its one character wears. */
export interface Entry {
  id: Id;
  day: Day;
  kind: EntryKind;
  text: string;
  care: CareKind[];
  photoIds: Id[];
  focuses: PhotoFocus[];
  itemIds: Id[];
  ocIds: Id[];
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export interface Photo {
  id: Id;
  width: number;
  height: number;
  /** Of the file, kept so that a backup is a plain copy. */
  crc32: number | null;
  /** Of the same file, in Base64. A phone checks it many times faster. */
  sha1: string | null;
}

/**
 * The ids of all revisions that led to a record as it is now. A copy whose lineage holds all of
 * another's is the newer one; where each holds an id that the other lacks, both were changed.
 */
export type Lineage = readonly string[];
