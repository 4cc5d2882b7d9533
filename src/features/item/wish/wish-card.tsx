import type { Item, Wish } from '@/domain/types';

export function WishCard(_props: { item: Item; wish: Wish }): null {
  return null;
}
