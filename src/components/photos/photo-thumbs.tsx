import type { Id } from '@/domain/types';

export function PhotoThumbs(_props: { photoIds: Id[]; label: string }): null {
  return null;
}
