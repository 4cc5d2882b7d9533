// The shapes of the modules and rows that a record can hold.
import { t } from '@lingui/core/macro';
import { formatDay } from './days';
import * as fields from './fields';
import { MODULE_LABELS } from './labels';
import { addedBy } from './payments/fees';
import { asEntered, isForeign, repriced } from './payments/foreign';
import { byKind, instalmentTitle } from './payments/instalments';
import { sessionEventDates } from './schema/chronology';
import { dayOrder } from './schema/rules';
import { defineShape, listOf, type Shape } from './schema/shape';
import { dotted } from './text';
import type { Creation, Details, Instalment, MakeupSession, Purchase, Sale, Wish } from './types';

export const INSTALMENT: Shape<Instalment> = defineShape<Instalment>({
  table: 'instalments',
  fields: fields.INSTALMENT_FIELDS,
  together: [['amount', 'foreignAmount']],
  titleOf: (instalment, purchase: Purchase) => instalmentTitle(purchase, instalment),
});

const withFees = (purchase: Purchase, sign: 1 | -1): Purchase => ({
  ...purchase,
  totalPrice:
    purchase.totalPrice === null ? null : purchase.totalPrice + sign * addedBy(purchase.instalments),
});

export const PURCHASE: Shape<Purchase> = defineShape<Purchase, 'instalments'>(
  {
    table: 'purchases',
    fields: fields.PURCHASE_FIELDS,
    titleOf: MODULE_LABELS.purchase,
    together: [
      ['cancelledAt', 'refund', 'earlierRefund'],
      ['totalPrice', 'foreignCurrency', 'foreignTotal', 'rate', 'homeCurrency'],
      ['expectedDelivery', 'estimate'],
    ],
    // A fee that raised the total takes the total with it, so what is merged is the price without such fees.
    merging: {
      split: (purchase) => (isForeign(purchase) ? asEntered(purchase) : withFees(purchase, -1)),
      join: (purchase) =>
        repriced(withFees({ ...purchase, instalments: [...purchase.instalments].sort(byKind) }, 1)),
      fieldsFor(copies) {
        const { totalPrice } = fields.PURCHASE_FIELDS;
        const hasFees = copies.some(({ instalments }) => addedBy(instalments) > 0);
        return {
          totalPrice: hasFees ? { ...totalPrice, label: () => t`Price before added fees` } : totalPrice,
        };
      },
    },
  },
  { instalments: listOf(INSTALMENT) },
);

export const MAKEUP_SESSION: Shape<MakeupSession> = defineShape<MakeupSession>({
  table: 'makeupSessions',
  fields: fields.MAKEUP_FIELDS,
  eventDates: (session) => sessionEventDates(session),
  titleOf: ({ artist, sentAt }) => dotted(MODULE_LABELS.makeup(), artist, sentAt && formatDay(sentAt)),
  rules: [
    dayOrder(
      'returnedAt',
      () => t`It cannot return before it was sent`,
      ({ sentAt, returnedAt }) => [sentAt, returnedAt],
    ),
  ],
});

export const SALE: Shape<Sale> = defineShape<Sale>({
  table: 'sales',
  fields: fields.SALE_FIELDS,
  titleOf: MODULE_LABELS.sale,
});

export const CREATION: Shape<Creation> = defineShape<Creation>({
  table: 'creations',
  fields: fields.CREATION_FIELDS,
  titleOf: MODULE_LABELS.creation,
  rules: [
    dayOrder(
      'finishedAt',
      () => t`It cannot be finished before it was started`,
      ({ startedAt, finishedAt }) => [startedAt, finishedAt],
    ),
  ],
});

export const DETAILS: Shape<Details> = defineShape<Details>({
  table: 'details',
  fields: fields.DETAILS_FIELDS,
  titleOf: MODULE_LABELS.details,
});

export const WISH: Shape<Wish> = defineShape<Wish>({
  table: 'wishes',
  fields: fields.WISH_FIELDS,
  titleOf: MODULE_LABELS.wish,
});
