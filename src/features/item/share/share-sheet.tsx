import type { Item } from '@/domain/types';

export function ShareSheet(_props: { item: Item; onClose: () => void }): null {
  return null;
}
