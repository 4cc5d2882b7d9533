import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFound } from '@/components/notice';
import type { Item } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';

/** Finds the item that the address names. */
export function RouteItem({ children }: { children: (item: Item) => ReactElement }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const snapshot = useSnapshot();
  const item = snapshot.item(id);
  // A notification names only an id.
  if (snapshot.find('orders', id)) return <Redirect href={`/order/${id}`} />;
  return item ? children(item) : <NotFound />;
}

/** From an editor, also one that was opened by its address. */
export const backToItem = ({ id }: Item): void => router.dismissTo(`/item/${id}`);
