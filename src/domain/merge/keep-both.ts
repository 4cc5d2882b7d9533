import stringify from 'fast-json-stable-stringify';
import type { Field } from '../schema/field-kinds';
import { elementsOf, isList } from './changes';
import type { Pair, Side } from './difference';

/** An order that does not depend on which device asks, so that two which choose alike get the same record. */
const inOrder = <Value>(a: Value, b: Value): [Value, Value] =>
  stringify(a) <= stringify(b) ? [a, b] : [b, a];

/** All the steps of two lists. Those that only the second has stand before the step that follows them there. */
export function uniteInOrder({ here, there }: Pair<string[]>, lead?: Side | null): string[] {
  const [first, second] = lead ? (lead === 'here' ? [here, there] : [there, here]) : inOrder(here, there);
  const known = new Set(first);
  const ahead = new Map<string, string[]>();
  const waiting: string[] = [];
  for (const step of second) {
    if (!known.has(step)) waiting.push(step);
    else ahead.set(step, waiting.splice(0));
  }
  return [...first.flatMap((step) => [...(ahead.get(step) ?? []), step]), ...waiting];
}

/** Two links or marks for one record would contradict each other, so there the first stands. */
function uniteLists({ identity }: Field, a: unknown[], b: unknown[]): unknown[] {
  const [first, second] = inOrder(a, b).map((list) =>
    elementsOf(list, identity?.endsWith('Id') ? identity : undefined),
  );
  return [
    ...first!.values(),
    ...[...second!].filter(([step]) => !first!.has(step)).map(([, element]) => element),
  ];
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

function join(field: Field, a: unknown, b: unknown): unknown {
  if (field.kind === 'line' || field.kind === 'notes')
    return joinTexts(a as string, b as string, field.kind === 'line' ? ' / ' : '\n');
  return isList(field) ? uniteLists(field, a as unknown[], b as unknown[]) : undefined;
}

/** A value that holds both, unless there is none, it is past the field's limit, or one of the two is it already. */
export function keepBoth(field: Field, a: unknown, b: unknown): unknown {
  const both = join(field, a, b);
  const holds = (value: unknown) => (value as unknown[]).length === (both as unknown[]).length;
  return both === undefined || holds(a) || holds(b) || !field.schema.isValidSync(both) ? undefined : both;
}
