import type { Item, Sale } from '@/domain/types';

export function SaleCard(_props: { item: Item; sale: Sale }): null {
  return null;
}
