import { t } from '@lingui/core/macro';
import * as fields from '@/domain/fields';
import { INSTALMENT_KIND_LABELS, MODULE_LABELS, ORDER_LABEL } from '@/domain/labels';
import { PURCHASE } from '@/domain/modules';
import type { Field } from '@/domain/schema/field-kinds';
import { shapeAt } from '@/domain/upgrades';
import { HEADERS, type ColumnKey } from './words/headers';
import {
  CATEGORY_WORDS,
  CREATION_WORDS,
  PAYMENT_KIND_WORDS,
  PAYMENT_WORDS,
  STANDING_WORDS,
} from './words/values';
import type { Vocabulary } from './words/vocabulary';

/** What a column can mean. A key such as `sale.price` is that field of that module, or of that kind of payment. */
export type Column = Pick<Field, 'kind' | 'label'> & { schema?: Field['schema']; words?: Vocabulary<string> };

const MODULE_FIELDS: Record<string, Record<string, Field>> = {
  // With the fields that version 1 exported.
  purchase: { ...shapeAt(PURCHASE, 1).fields, ...PURCHASE.fields },
  details: fields.DETAILS_FIELDS,
  makeup: fields.MAKEUP_FIELDS,
  sale: fields.SALE_FIELDS,
  creation: fields.CREATION_FIELDS,
  line: fields.ORDER_LINE_FIELDS,
  wish: fields.WISH_FIELDS,
};
const GROUP_LABELS: Record<string, () => string> = {
  ...MODULE_LABELS,
  ...INSTALMENT_KIND_LABELS,
  payment: () => t`Numbered payment`,
  line: ORDER_LABEL,
};

const PARTICULAR: Partial<Record<ColumnKey, Partial<Column>>> = {
  name: fields.ITEM_FIELDS.name,
  category: { ...fields.ITEM_FIELDS.category, words: CATEGORY_WORDS },
  tags: fields.ITEM_FIELDS.tags,
  characters: fields.ITEM_FIELDS.ocIds,
  notes: fields.ITEM_FIELDS.notes,
  status: { kind: 'choice', label: () => t`Status`, words: STANDING_WORDS },
  owned: { kind: 'flag', label: () => t`Owned, yes or no` },
  wished: { kind: 'flag', label: () => t`Wished for, yes or no` },
  price: { kind: 'amount', label: () => t`Price before shipping` },
  quantity: { kind: 'line', label: () => t`Quantity` },
  currency: { kind: 'line', label: () => t`Currency` },
  paid: { kind: 'amount', label: () => t`Amount paid` },
  owed: { kind: 'amount', label: () => t`Still owed` },
  paidAt: fields.INSTALMENT_FIELDS.paidAt,
  morePayments: { kind: 'notes', label: () => t`More payments` },
  isInPrice: { kind: 'flag', label: () => t`Included in the price` },
  orderShare: { kind: 'amount', label: () => t`Share of orders` },
  orderId: { kind: 'line', label: () => t`Journal order id` },
  journalId: { kind: 'line', label: () => t`Journal id` },
  'purchase.manualStatus': { words: PAYMENT_WORDS },
  'payment.kind': { words: PAYMENT_KIND_WORDS },
  'creation.type': { words: CREATION_WORDS },
  'sale.soldAt': { kind: 'pastDay' },
};

function describe(key: ColumnKey): Column {
  const [group, name] = key.split('.') as [string, string?];
  if (!name) return PARTICULAR[key] as Column;
  const { kind, label, schema } = (MODULE_FIELDS[group] ??
    (fields.INSTALMENT_FIELDS as Record<string, Field>))[name]!;
  return { kind, schema, label: () => `${GROUP_LABELS[group]!()} · ${label()}`, ...PARTICULAR[key] };
}

export const COLUMNS = Object.fromEntries(HEADERS.meanings.map((key) => [key, describe(key)])) as Record<
  ColumnKey,
  Column
>;

const OF_EXPORTS =
  /^(orderId|journalId|orderShare|morePayments|isInPrice)$|^line\.|\.(\w+BeforeCancelling|earlier\w+|foreign(Currency|Total|Amount)|rate|homeCurrency|label)$/;

/** These count only in the journal's own exports, and are never offered. */
export const isOfExports = (key: string): boolean => OF_EXPORTS.test(key);

export const isIdColumn = (key: string | undefined): boolean => key === 'journalId' || key === 'orderId';

export const isAmountColumn = (key: string): boolean => COLUMNS[key as ColumnKey]?.kind === 'amount';

export const isDayColumn = (key: string): boolean =>
  ['day', 'pastDay'].includes(COLUMNS[key as ColumnKey]?.kind);
