// What an earlier version stored becomes today's record here, be it in the database, a backup, an undo or a draft.
import { t } from '@lingui/core/macro';
import { withMonthFirst } from './days';
import { purchaseFromVersion1 } from './payments/version-1';
import { amount, MAX_NOTES, type Field } from './schema/field-kinds';
import { blankValue, rowsIn, type Part, type Row, type Shape } from './schema/shape';
import type { Details, Item } from './types';

/** What one version does to the rows of one table. A field that is only new needs none: it starts blank. */
interface Upgrade {
  /** The fields that the version before had, and this one has not. */
  retired?: Record<string, Field>;
  /** Pure. It gets the value with its parts, its retired fields, and its new fields blank. */
  upgrade(earlier: object): object;
}

/** A merge in version 1 could leave an item both wished for and purchased. The wish's link stays, as a note. */
function withoutFulfilledWish(item: Item): Item {
  if (!item.wish || !item.purchase) return item;
  const notes = [item.notes, item.wish.link].filter(Boolean).join('\n');
  return { ...item, wish: null, notes: notes.length > MAX_NOTES ? item.notes : notes };
}

/** For each version from 2 on, by table. */
const UPGRADES: Record<string, Upgrade>[] = [
  {
    items: { upgrade: withoutFulfilledWish },
    // These were switches, and off did not tell "no" from "never asked".
    details: {
      upgrade: (details: Details) => ({
        ...details,
        hasBox: details.hasBox || null,
        hasCertificate: details.hasCertificate || null,
      }),
    },
    purchases: {
      retired: {
        totalBeforeCancelling: amount(() => t`Total before cancelling`),
        paidBeforeCancelling: amount(() => t`Paid before cancelling`),
      },
      upgrade: purchaseFromVersion1,
    },
  },
];

/** Of the database's schema and of the backup format alike. */
export const VERSION: number = UPGRADES.length + 1;

const upgradesSince = (version: number, { table }: Shape): Upgrade[] =>
  UPGRADES.slice(version - 1).flatMap((upgrades) => upgrades[table] ?? []);

/** The shape to read what a version stored: today's, with the fields that were retired since. */
export function shapeAt<Described extends Shape>(shape: Described, version: number): Described {
  if (version >= VERSION) return shape;
  const retired = upgradesSince(version, shape).map((upgrade) => upgrade.retired);
  const parts = Object.entries(shape.parts).map(([key, part]): [string, Part] => [
    key,
    { ...part, shape: shapeAt(part.shape, version) },
  ]);
  return { ...shape, fields: Object.assign({}, shape.fields, ...retired), parts: Object.fromEntries(parts) };
}

export function upgraded<Value extends object>(shape: Shape<Value>, stored: object, version: number): Value {
  if (version >= VERSION) return stored as Value;
  const blank = blankValue(shape);
  const earlier: Row = { ...blank, ...stored };
  for (const [key, { kind }] of Object.entries(shape.fields)) {
    const day = (kind === 'day' || kind === 'pastDay') && earlier[key];
    if (typeof day === 'string') earlier[key] = withMonthFirst(day);
  }
  for (const [key, part] of Object.entries(shape.parts)) {
    const rows = rowsIn(earlier, key).map((row) => upgraded(part.shape, row, version));
    earlier[key] = part.isList ? rows : (rows[0] ?? null);
  }
  const value = upgradesSince(version, shape).reduce((row, { upgrade }) => upgrade(row) as Row, earlier);
  for (const key in blank) blank[key] = value[key];
  return blank as Value;
}
