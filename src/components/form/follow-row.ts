import type { Id } from '@/domain/types';

/**
 * For work that ends later: gives the path that the field at `name` has by then. A row of a list moves up when an
 * earlier one is removed. Null once the field's row or module is gone.
 */
export function followRow(getValues: (path: string) => unknown, name: string): () => string | null {
  const [, list, place, key] = /^(.+)\.(\d+)\.(.+)$/.exec(name) ?? [];
  if (!list) return () => (getValues(name) ? name : null);
  const id = getValues(`${list}.${place}.id`);
  return () => {
    const now = (getValues(list) as { id: Id }[]).findIndex((row) => row.id === id);
    return now < 0 ? null : `${list}.${now}.${key}`;
  };
}
