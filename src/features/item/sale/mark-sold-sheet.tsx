import type { Item } from '@/domain/types';

export function MarkSoldSheet(_props: { item: Item; onClose: () => void }): null {
  return null;
}
