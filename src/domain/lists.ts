/** A value with several keys stands in the group of each. Hermes lacks `Map.groupBy`. */
export function groupBy<Value, Key extends string>(
  values: Iterable<Value>,
  keysOf: (value: Value) => Key | readonly Key[] | ReadonlySet<Key>,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  function add(key: Key, value: Value) {
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  for (const value of values) {
    const keys = keysOf(value);
    if (typeof keys === 'string') add(keys, value);
    else for (const key of keys) add(key, value);
  }
  return groups;
}

export const batchesOf = <Value>(values: readonly Value[], size: number): Value[][] =>
  Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );

/** For numbers, days and instants. Words go by `compareText`. */
export const ascending = <Value extends string | number>(a: Value, b: Value): number =>
  a < b ? -1 : a > b ? 1 : 0;
