import type { Category, Id } from '@/domain/types';

export function PhotoCarousel(_props: { photoIds: Id[]; category: Category; seed: Id; name: string }): null {
  return null;
}
