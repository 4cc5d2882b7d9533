import { plural, t } from '@lingui/core/macro';
import type {
  CareKind,
  Category,
  CreationType,
  EntryKind,
  InstalmentKind,
  PaymentStatus,
  Status,
} from './types';

/** Words are looked up when they are shown, because the language can change. */
export type Label = () => string;

export const CATEGORY_LABELS: Record<Category, Label> = {
  doll: () => t`Whole doll`,
  head: () => t`Head`,
  body: () => t`Body`,
  eyeball: () => t`Eyeballs`,
  wig: () => t`Wig`,
  clothes: () => t`Clothes`,
  shoes: () => t`Shoes`,
  accessory: () => t`Accessory`,
  dollhouse: () => t`Dollhouse`,
  diy_kit: () => t`DIY kit`,
};

export const CATEGORY_GROUP_LABELS: Record<Category, Label> = {
  ...CATEGORY_LABELS,
  doll: () => t`Whole dolls`,
  head: () => t`Heads`,
  body: () => t`Bodies`,
  wig: () => t`Wigs`,
  accessory: () => t`Accessories`,
  dollhouse: () => t`Dollhouses`,
  diy_kit: () => t`DIY kits`,
};

export const STATUS_LABELS: Record<Status, Label> = {
  owned: () => t`Owned`,
  awaiting_payment: () => t`Awaiting payment`,
  awaiting_delivery: () => t`Awaiting delivery`,
  at_makeup: () => t`At makeup`,
  sold: () => t`Sold`,
};

export const PAYMENT_STATUS_LABELS: Record<PaymentStatus, Label> = {
  unpaid: () => t`Unpaid`,
  deposit_paid: () => t`Deposit paid`,
  paid: () => t`Paid`,
};

export const INSTALMENT_KIND_LABELS: Record<InstalmentKind, Label> = {
  deposit: () => t`Deposit`,
  final: () => t`Final payment`,
  shipping: () => t`Shipping fee`,
  other: () => t`Other fee`,
};

export const CREATION_TYPE_LABELS: Record<CreationType, Label> = {
  diy: () => t`Made it myself`,
  custom_commission: () => t`Custom commission`,
};

export const ENTRY_KIND_LABELS: Record<EntryKind, Label> = {
  note: () => t({ message: 'Note', context: 'kind of journal entry' }),
  look: () => t`Look`,
  care: () => t`Care`,
};

export const CARE_LABELS: Record<CareKind, Label> = {
  restrung: () => t`Restrung`,
  cleaned: () => t`Cleaned`,
  repaired: () => t`Repaired`,
  yellowing: () => t`Yellowing`,
};

export const MODULE_LABELS = {
  purchase: () => t`Purchase`,
  makeup: () => t`Makeup`,
  sale: () => t`Sale`,
  creation: () => t`Creation`,
  details: () => t`Details`,
  wish: () => t`Wish`,
} satisfies Record<string, Label>;

export type ModuleName = keyof typeof MODULE_LABELS;

export const ORDER_LABEL: Label = () => t({ message: 'Order', context: 'several items bought together' });

export const firstAndMore = (first: string, more: number): string =>
  more === 0 ? first : plural(more, { other: `${first} and # more` });

export const countItems = (count: number): string => plural(count, { one: '# item', other: '# items' });
export const countPhotos = (count: number): string => plural(count, { one: '# photo', other: '# photos' });
