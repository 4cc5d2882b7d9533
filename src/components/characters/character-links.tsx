import type { Item } from '@/domain/types';

export function CharacterLinks(_props: { item: Item }): null {
  return null;
}
