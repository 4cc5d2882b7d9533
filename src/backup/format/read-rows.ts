import { t } from '@lingui/core/macro';
import { timeOf, withMonthFirst } from '@/domain/days';
import type { Field } from '@/domain/field-kinds';
import { Refusal } from '@/domain/refusal';
import type { fieldChecker } from '@/domain/schemas';
import type { Row } from '@/domain/shape';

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
  const isInstant = kind === 'instant' && /^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d:\d\d)$/.test(String(stored));
  return isInstant ? (new Date(timeOf(stored as string)).toJSON() ?? '') : stored;
}

/** Gives a reader of one table's rows. It keeps the described fields only, and refuses an invalid one. */
export function rowReader(
  table: string,
  columns: Record<string, Field>,
  checkerOf: typeof fieldChecker,
): (row: Row, index: number) => Row {
  const described = Object.entries(columns).map(([name, field]) => ({
    name,
    field,
    check: checkerOf(field),
  }));
  return (row, index) => {
    const read: Row = {};
    for (const { name, field, check } of described) {
      const problem = check((read[name] = valueOf(field, row[name])));
      if (problem) throw invalidRow(table, index, `(${name}: ${problem.slice(0, 200)})`);
    }
    return read;
  };
}
