import type { Details, Item } from '@/domain/types';

export function DetailsCard(_props: { item: Item; details: Details }): null {
  return null;
}
