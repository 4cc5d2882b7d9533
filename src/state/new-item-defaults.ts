import type { Category } from '@/domain/types';
import { useGallery } from './gallery';

/** A new item belongs with what the Gallery is showing: its one category, and on the wishlist a wish. */
export function newItemDefaults(): { category?: Category; isWish: boolean } {
  const { shelf, filter } = useGallery.getState();
  const [category, another] = filter.chosen.category ?? [];
  return { ...(category && !another && { category: category as Category }), isWish: shelf === 'wishlist' };
}
