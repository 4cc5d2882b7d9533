import { t } from '@lingui/core/macro';
import { isInstant, timeOf, withMonthFirst } from '@/domain/days';
import { Refusal } from '@/domain/refusal';
import type { Field } from '@/domain/schema/field-kinds';
import { quickTestOf } from '@/domain/schema/quick-tests';
import { fieldChecker } from '@/domain/schema/schemas';
import { blankValue, type Row, type Shape } from '@/domain/schema/shape';

type Refuse = (index: number, problem: string) => Refusal;

export function invalidRow(table: string, index: number, cause: string): Refusal {
  const row = index + 1;
  return new Refusal(t`This backup is damaged: row ${row} of “${table}” is not valid. ${cause}`);
}

/** A value as the app holds it. What cannot be read is passed on as it is, for the check to refuse. */
function valueOf({ kind, blank, entries }: Field, stored: unknown): unknown {
  if (stored === undefined || stored === null) return kind === 'choice' ? null : blank;
  if (entries && Array.isArray(stored)) {
    const described = Object.entries(entries);
    return stored.map((entry?: Row) =>
      Object.fromEntries(described.map(([key, field]) => [key, valueOf(field, entry?.[key])])),
    );
  }
  if (kind === 'amount') {
    const [, whole, fraction = ''] = /^(\d+)(?:\.(\d\d?))?$/.exec(String(stored)) ?? [];
    return whole ? Number(whole + fraction.padEnd(2, '0')) : NaN;
  }
  if ((kind === 'day' || kind === 'pastDay') && typeof stored === 'string') return withMonthFirst(stored);
  if (kind !== 'instant' || typeof stored !== 'string' || isInstant(stored)) return stored;
  const hasZone = /^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d:\d\d)$/.test(stored);
  return hasZone ? (new Date(timeOf(stored)).toJSON() ?? '') : stored;
}

/** Gives a reader of one column. It throws the `refusal` of an invalid value. */
function columnReader(field: Field, refusal: Refuse): (stored: unknown, index: number) => unknown {
  const [isValid, problemOf] = [quickTestOf(field.schema), fieldChecker(field)];
  const isHeldAsStored = field.kind !== 'amount' && !field.entries;
  const known = new Map<unknown, unknown>();
  return (stored, index) => {
    if (isHeldAsStored && isValid(stored)) return stored;
    // A column repeats most of its values, so what takes longer is done once for each.
    let value = known.get(stored);
    if (value !== undefined) return value;
    const problem = problemOf((value = valueOf(field, stored)));
    if (problem) throw refusal(index, problem);
    known.set(stored, value);
    return value;
  };
}

/** Gives a reader of one table's rows. It keeps the described fields only, and refuses an invalid one. */
export function rowReader(shape: Shape): (row: Row, index: number) => Row {
  const fields = Object.entries(shape.fields);
  const absent = Object.fromEntries(fields.map(([name, field]) => [name, valueOf(field, null)]));
  const blank = { ...blankValue(shape), ...absent };
  const required = Object.keys(absent).filter((name) => fieldChecker(shape.fields[name]!)(absent[name]));
  const readers = new Map(
    fields.map(([name, field]) => [
      name,
      columnReader(field, (index, problem) =>
        invalidRow(shape.table, index, `(${name}: ${problem.slice(0, 200)})`),
      ),
    ]),
  );
  return (row, index) => {
    const value = { ...blank };
    for (const name in row) {
      const read = row[name] !== blank[name] && readers.get(name);
      if (read) value[name] = read(row[name], index);
    }
    for (let at = 0; at < required.length; at++)
      if (value[required[at]!] === blank[required[at]!]) readers.get(required[at]!)!(null, index);
    return value;
  };
}
