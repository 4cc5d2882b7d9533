import { router } from 'expo-router';
import { newItemDefaults } from '@/state/new-item-defaults';

export function addItem(): void {
  const { isWish, ...category } = newItemDefaults();
  router.push({ pathname: '/item/new', params: { ...category, ...(isWish && { wish: 'yes' }) } });
}
