import { dequal } from 'dequal';
import type { Field } from '@/domain/schema/field-kinds';
import { blankValue, rowsIn, type Row, type Shape } from '@/domain/schema/shape';

/** A field with its two values, or with no field a whole part that comes or goes. */
export type Difference = { part: string } & (
  { field: Field; before: unknown; after: unknown } | { field?: never; isAdded: boolean }
);

/** What an update changes, for the collector to read. */
export function differencesOf(shape: Shape, before: object, after: object, part: string = ''): Difference[] {
  const inFields = Object.entries(shape.fields).flatMap(([key, field]) => {
    const values = { before: (before as Row)[key], after: (after as Row)[key] };
    return key === 'importKey' || dequal(values.before, values.after) ? [] : { part, field, ...values };
  });
  const inParts = Object.entries(shape.parts).flatMap(([key, { shape: inner, isList }]) => {
    const [earlier, later] = [rowsIn(before, key), rowsIn(after, key)];
    const twinIn = (rows: Row[], { id }: Row) => rows.find((row) => row.id === id);
    return [
      ...earlier
        .filter((row) => !twinIn(later, row))
        .map((row) => ({ part: inner.titleOf(row, before), isAdded: false })),
      ...later.flatMap((row): Difference[] => {
        const [twin, title] = [twinIn(earlier, row), inner.titleOf(row, after)];
        // Of new details it says more to list them.
        if (key === 'details') return differencesOf(inner, twin ?? blankValue(inner), row);
        return twin ? differencesOf(inner, twin, row, isList ? title : '') : [{ part: title, isAdded: true }];
      }),
    ];
  });
  return [...inFields, ...inParts];
}
