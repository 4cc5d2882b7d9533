import { t } from '@lingui/core/macro';
import { isInstant, timeOf, withMonthFirst } from '@/domain/days';
import type { Field } from '@/domain/field-kinds';
import { Refusal } from '@/domain/refusal';
import { fieldChecker } from '@/domain/schemas';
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
  if (kind !== 'instant' || typeof stored !== 'string' || isInstant(stored)) return stored;
  const hasZone = /^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d:\d\d)$/.test(stored);
  return hasZone ? (new Date(timeOf(stored)).toJSON() ?? '') : stored;
}

/** Gives a reader of one table's rows. It keeps the described fields only, and refuses an invalid one. */
export function rowReader(table: string, columns: Record<string, Field>): (row: Row, index: number) => Row {
  const names = Object.keys(columns);
  const fields = Object.values(columns);
  const checks = fields.map(fieldChecker);
  // A column repeats most of its values, so each is read and checked once.
  const known = fields.map(() => new Map<unknown, unknown>());
  return (row, index) => {
    const read: Row = {};
    for (let at = 0; at < names.length; at++) {
      const name = names[at]!;
      const stored = row[name];
      if ((read[name] = known[at]!.get(stored)) !== undefined) continue;
      const problem = checks[at]!((read[name] = valueOf(fields[at]!, stored)));
      if (problem) throw invalidRow(table, index, `(${name}: ${problem.slice(0, 200)})`);
      if (!stored || typeof stored !== 'object') known[at]!.set(stored, read[name]);
    }
    return read;
  };
}
