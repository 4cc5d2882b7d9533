import type { Id } from '@/domain/types';

export function PhotoField(_props: { label: string; value: Id[]; onChange: (ids: Id[]) => void }): null {
  return null;
}
