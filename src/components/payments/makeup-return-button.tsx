import type { Item, MakeupSession } from '@/domain/types';

export function MakeupReturnButton(_props: { item: Item; session: MakeupSession }): null {
  return null;
}
