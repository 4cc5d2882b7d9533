import type { Item } from '@/domain/types';

export function FitCard(_props: { item: Item }): null {
  return null;
}
