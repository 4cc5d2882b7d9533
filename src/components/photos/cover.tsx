import type { Category, Id } from '@/domain/types';

export function Cover(_props: { photoId: Id | undefined; category: Category; seed: Id }): null {
  return null;
}
