// A path names one thing that can change by itself: a field, a module, a row, a list's element or a list's order.
import { dequal } from 'dequal';
import stringify from 'fast-json-stable-stringify';
import type { Field } from '../schema/field-kinds';
import { blankValue, rowsIn, type Row, type Shape } from '../schema/shape';

export const ORDER = 'order';

export const isList = ({ kind }: Field): boolean => kind === 'list' || kind === 'photos';

/** A list's elements by their step in a path. Quoted, so that no user's text reads as more steps than one. */
export function elementsOf<Element>(list: readonly Element[], identity?: string): Map<string, Element> {
  const elements = new Map<string, Element>();
  for (const element of list) {
    let step = stringify(identity ? (element as Row)[identity] : element);
    while (elements.has(step)) step += '+';
    elements.set(step, element);
  }
  return elements;
}

/** Whether the elements that both lists hold stand in the same order. */
export function isInSameOrder(a: ReadonlyMap<string, unknown>, b: ReadonlyMap<string, unknown>): boolean {
  const shared = (of: typeof a, other: typeof a) => [...of.keys()].filter((step) => other.has(step));
  return dequal(shared(a, b), shared(b, a));
}

function listChanges<Element>(
  before: Map<string, Element>,
  after: Map<string, Element>,
  path: string,
  changesOf: (before: Element | null, after: Element | null, path: string) => string[],
): string[] {
  const elements = [...new Set([...before.keys(), ...after.keys()])].flatMap((step) =>
    changesOf(before.get(step) ?? null, after.get(step) ?? null, `${path}/${step}`),
  );
  return isInSameOrder(before, after) ? elements : [...elements, `${path}/${ORDER}`];
}

const valueChanges = (before: unknown, after: unknown, path: string) => (dequal(before, after) ? [] : [path]);

/** The paths at which two values differ. What is new also counts as changed in each field that is not blank. */
export function changedPaths(
  shape: Shape,
  before: object | null,
  after: object | null,
  path: string = '',
): string[] {
  if (before === after) return [];
  if (!after) return [path];
  const split = (value: object) => (shape.merging?.split(value) ?? value) as Row;
  const [from, to] = [split(before ?? blankValue(shape)), split(after)];
  const inFields = Object.entries(shape.fields).flatMap(([key, field]) => {
    if (!isList(field) || from[key] === to[key]) return valueChanges(from[key], to[key], `${path}/${key}`);
    const elements = (value: Row) => elementsOf(value[key] as unknown[], field.identity);
    return listChanges(elements(from), elements(to), `${path}/${key}`, valueChanges);
  });
  const inParts = Object.entries(shape.parts).flatMap(([key, part]) => {
    const changesOf = (a: Row | null, b: Row | null, at: string) => changedPaths(part.shape, a, b, at);
    if (!part.isList) return changesOf(from[key] as Row | null, to[key] as Row | null, `${path}/${key}`);
    const rows = (value: Row) => elementsOf(rowsIn(value, key), 'id');
    return listChanges(rows(from), rows(to), `${path}/${key}`, changesOf);
  });
  return [...(before ? [] : [path]), ...inFields, ...inParts];
}

/** Gives a test of whether anything at a path, or inside it, is among `paths`. */
export const touching =
  (paths: readonly string[]) =>
  (path: string): boolean =>
    paths.some((changed) => changed === path || changed.startsWith(`${path}/`));
