import { t } from '@lingui/core/macro';
import { array, boolean, number, object, string, type AnySchema } from 'yup';
import { isDay, isInstant, UNKNOWN_DAY } from '../days';
import type { KindName } from '../kinds';
import type { Label } from '../labels';
import { describeAmountProblem, MAX_AMOUNT, type AmountProblem } from '../money/amounts';
import { describeRateProblem, isRate } from '../money/rates';
import { fitsIn, withoutNul } from '../text';
import type { Cents, Day, Id, Instant, PastDay, Rate } from '../types';
import { quickTestOf, withQuickTest, withRule } from './quick-tests';

const MAX_PHOTOS = 9;
export const MAX_LINE = 500;
export const MAX_NOTES = 20_000;

export type FieldKind =
  'id' | 'instant' | 'line' | 'notes' | 'amount' | 'day' | 'pastDay' | 'flag' | 'choice' | 'photos' | 'list';

/** All that the app knows of a field: forms, cards, the database, backups and spreadsheets read it here. */
export interface Field<Value = unknown> {
  kind: FieldKind;
  label: Label;
  schema: AnySchema;
  blank: Value;
  options?: Readonly<Record<string, Label>>;
  /** For an amount: it is not in the journal's currency. */
  isForeign?: boolean;
  /** For photos: how many there is room for. */
  most?: number;
  /** For a list of objects: the key that tells one from another, so that each is merged by itself. */
  identity?: string;
  /** For a list of objects whose values are amounts or days: their fields. */
  entries?: Readonly<Record<string, Field>>;
  /** For a list of ids: their kind. An id leaves the list when its record is gone, and the order means nothing. */
  linksTo?: KindName;
  /** For bookkeeping, which a merge never asks about: the value that stands where both copies changed it. */
  reconcile?(here: Value, there: Value): Value;
}

export type Fields<Record> = { [Key in keyof Record]: Field<Record[Key]> };

const isText = (value: unknown): value is string => typeof value === 'string';

function textSchema(max: number, tidy = withoutNul): AnySchema {
  const text = string()
    .defined()
    .transform((value: unknown) => (isText(value) ? tidy(value) : value));
  return withRule<string>(
    withQuickTest(text, isText),
    () => t`Use at most ${max} characters`,
    (value) => fitsIn(value, max),
  );
}

export const lineSchema = (max: number = MAX_LINE): AnySchema =>
  textSchema(max, (text) => withoutNul(text).trim());

// Ids name files and appear in links, so they hold nothing that a path could misread.
const ID = /^[\w-]+$/;
const MAX_ID = 64;
const isId = (value: unknown) => typeof value === 'string' && value.length <= MAX_ID && ID.test(value);

export const idSchema: AnySchema = withQuickTest(
  string().required().test({ test: isId, skipAbsent: true }),
  isId,
);

const instantSchema = withQuickTest(
  string().defined().datetime({ allowOffset: true }),
  (value) => isText(value) && isInstant(value),
);

const daySchema = (isValid: (text: string) => boolean) =>
  withRule(
    withQuickTest(string().nullable().defined(), (value) => value === null || isText(value)),
    () => t`Enter a whole, real date`,
    isValid,
  );

export function listSchema(entry: AnySchema, most: number = Infinity, tooMany?: Label): AnySchema {
  const passes = quickTestOf(entry);
  return withQuickTest(
    array(entry).defined().max(most, tooMany),
    (value) => Array.isArray(value) && value.length <= most && value.every(passes),
  );
}

const AMOUNT_RULES: [AmountProblem, (amount: number) => boolean][] = [
  ['tooManyDecimals', Number.isInteger],
  ['negative', (amount) => amount >= 0],
  ['tooLarge', (amount) => amount <= MAX_AMOUNT],
];

const amountSchema = AMOUNT_RULES.reduce(
  (schema, [problem, test]) => withRule(schema, () => describeAmountProblem(problem), test),
  withQuickTest(
    number()
      .nullable()
      .defined()
      .typeError(() => describeAmountProblem('unreadable')),
    (value) => value === null || Number.isFinite(value),
  ),
);

export const id: Field<Id> = { kind: 'id', label: () => t`Id`, schema: idSchema, blank: '' };

export const instant = (label: Label): Field<Instant> => ({
  kind: 'instant',
  label,
  schema: instantSchema,
  blank: '',
  reconcile: (here, there) => (here > there ? here : there),
});

export const optionalInstant = (label: Label): Field<Instant | null> => ({
  kind: 'instant',
  label,
  schema: instantSchema.nullable(),
  blank: null,
});

export const line = (label: Label, schema: AnySchema = lineSchema()): Field<string> => ({
  kind: 'line',
  label,
  schema,
  blank: '',
});

export const name = (max: number): Field<string> =>
  line(
    () => t`Name`,
    withRule<string>(
      lineSchema(max),
      () => t`Enter a name`,
      (text) => text.trim() !== '',
    ),
  );

export const notes = (label: Label): Field<string> => ({
  kind: 'notes',
  label,
  schema: textSchema(MAX_NOTES),
  blank: '',
});

export const amount = (label: Label): Field<Cents | null> => ({
  kind: 'amount',
  label,
  schema: amountSchema,
  blank: null,
});

export const foreignAmount = (label: Label): Field<Cents | null> => ({ ...amount(label), isForeign: true });

export const currency = (label: Label): Field<string> =>
  line(
    label,
    string()
      .defined()
      .matches(/^([A-Z]{3})?$/),
  );

export const rate = (label: Label): Field<Rate> =>
  line(label, lineSchema().test({ message: describeRateProblem, test: (text) => !text || isRate(text) }));

export const day = (label: Label): Field<Day | null> => ({
  kind: 'day',
  label,
  schema: daySchema(isDay),
  blank: null,
});

export const pastDay = (label: Label): Field<PastDay | null> => ({
  kind: 'pastDay',
  label,
  schema: daySchema((text) => text === UNKNOWN_DAY || isDay(text)),
  blank: null,
});

export const flag = (label: Label): Field<boolean> => ({
  kind: 'flag',
  label,
  schema: boolean().defined(),
  blank: false,
});

/** Yes or no, and null until it is answered. */
export const answer = (label: Label): Field<boolean | null> => ({
  ...flag(label),
  schema: boolean().nullable().defined(),
  blank: null,
});

export function choice<Value extends string | null>(
  label: Label,
  options: Record<NonNullable<Value>, Label>,
  blank: Value,
): Field<Value> {
  const schema = string()
    .defined()
    .oneOf(Object.keys(options), () => t`Choose one`);
  return { kind: 'choice', label, schema: blank === null ? schema.nullable() : schema, blank, options };
}

export const list = <Entry>(label: Label, entry: AnySchema, identity?: string): Field<Entry[]> => ({
  kind: 'list',
  label,
  schema: listSchema(entry),
  blank: [],
  identity,
});

export const links = (label: Label, linksTo: KindName): Field<Id[]> => ({
  ...list(label, idSchema),
  linksTo,
});

export const photos = (label: Label, most: number = MAX_PHOTOS): Field<Id[]> => ({
  kind: 'photos',
  label,
  schema: listSchema(idSchema, most, () => t`There is room for ${most} photos`),
  most,
  blank: [],
});

function mapFields<Value>(fields: object, pick: (field: Field) => Value): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(fields).map(([key, field]: [string, Field]) => [key, pick(field)]),
  );
}

export const blankOf = <Shape>(fields: Fields<Shape>): Shape =>
  mapFields(fields, (field) => field.blank) as Shape;

/** For the entries of a list. */
export function entrySchema(fields: object): AnySchema {
  const tests = Object.entries(mapFields(fields, (field) => quickTestOf(field.schema)));
  return withQuickTest(schemaOf(fields), (entry) =>
    tests.every(([key, passes]) => passes((entry as Record<string, unknown> | null)?.[key])),
  );
}

export const schemaOf = (fields: object, more: Record<string, AnySchema> = {}): AnySchema =>
  object({ ...mapFields(fields, (field) => field.schema), ...more });
