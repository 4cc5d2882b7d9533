import { dequal } from 'dequal';
import stringify from 'fast-json-stable-stringify';
import type { Field } from '@/domain/field-kinds';

/** An order that does not depend on which device asks, so that two which choose alike get the same record. */
const inOrder = <Value>(a: Value, b: Value): [Value, Value] =>
  stringify(a) <= stringify(b) ? [a, b] : [b, a];

export function uniteLists<Entry>(a: readonly Entry[], b: readonly Entry[]): Entry[] {
  const [first, second] = inOrder(a, b);
  return [...first, ...second.filter((entry) => !first.some((other) => dequal(entry, other)))];
}

function sharedStart(a: readonly string[], b: readonly string[]): number {
  const index = a.findIndex((line, at) => line !== b[at]);
  return index < 0 ? a.length : index;
}

/** How many entries two lists begin with alike, and how many others they end with alike. */
export function sharedEnds(a: readonly string[], b: readonly string[]): { start: number; end: number } {
  const start = sharedStart(a, b);
  return { start, end: sharedStart(a.slice(start).reverse(), b.slice(start).reverse()) };
}

/** The lines that both texts begin and end with stand once. */
function joinTexts(a: string, b: string, separator: string): string {
  if (a.includes(b) || b.includes(a)) return a.length > b.length ? a : b;
  const [first, second] = inOrder(a.split(separator), b.split(separator));
  const { start, end } = sharedEnds(first, second);
  return [...first.slice(0, first.length - end), ...second.slice(start)].join(separator);
}

function join({ kind }: Field, a: unknown, b: unknown): unknown {
  if (kind === 'line' || kind === 'notes')
    return joinTexts(a as string, b as string, kind === 'line' ? ' / ' : '\n');
  return kind === 'list' || kind === 'photos' ? uniteLists(a as unknown[], b as unknown[]) : undefined;
}

/** A value that holds both, unless there is none, it is past the field's limit, or one of the two is it already. */
export function keepBoth(field: Field, a: unknown, b: unknown): unknown {
  const both = join(field, a, b);
  const holds = (value: unknown) => (value as unknown[]).length === (both as unknown[]).length;
  return both === undefined || holds(a) || holds(b) || !field.schema.isValidSync(both) ? undefined : both;
}
