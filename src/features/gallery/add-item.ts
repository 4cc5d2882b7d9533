import { router } from 'expo-router';
import { useGallery } from '@/state/gallery';

/** Opens the editor for what the Gallery is showing: its category, and a wish on the wishlist. */
export function addItem(): void {
  const { shelf, filter } = useGallery.getState();
  const [category, another] = filter.chosen.category ?? [];
  const params = { ...(category && !another && { category }), ...(shelf === 'wishlist' && { wish: 'yes' }) };
  router.push({ pathname: '/item/new', params });
}
