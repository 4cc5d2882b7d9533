import { useEffect, type ReactElement } from 'react';
import { coverIdsOf, focusOf } from '@/domain/focus';
import type { Character, Item } from '@/domain/types';
import { useServices } from '@/state/services';
import { CategoryDrawing } from '../drawings/category-drawing';
import { Photo } from './photo';

/** The shape of a tile: that of a phone's photo, held upright. */
export const PORTRAIT: number = 3 / 4;

export function StandIn({ of }: { of: Item | Character }): ReactElement {
  return <CategoryDrawing category={'category' in of ? of.category : 'head'} seed={of.id} />;
}

/** Fills its parent with the thumbnail of a record's first photo, or with a drawing where there is none. */
export function Cover({ of }: { of: Item | Character }): ReactElement {
  const [photoId] = of.photoIds;
  const drawing = <StandIn of={of} />;
  return photoId ? <Photo id={photoId} focus={focusOf(of.focuses, photoId)} missing={drawing} /> : drawing;
}

/** Finds covers before they are shown, so that their tiles are drawn once and not twice. */
export function CoversAhead({ of }: { of: readonly Item[] }): null {
  const { photos } = useServices();
  useEffect(() => photos.prefetchThumbnails?.(coverIdsOf(of)), [photos, of]);
  return null;
}
