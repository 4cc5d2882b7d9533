import type { Item, Purchase } from '@/domain/types';

export function PurchaseCard(_props: { item: Item; purchase: Purchase }): null {
  return null;
}
