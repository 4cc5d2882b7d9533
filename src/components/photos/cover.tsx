import type { ReactElement } from 'react';
import type { Category, Id } from '@/domain/types';
import { CategoryDrawing } from '../drawings/category-drawing';
import { Photo } from './photo';

interface Props {
  photoId: Id | undefined;
  category: Category;
  seed: Id;
}

/** Fills its parent with a thumbnail, or with a drawing where there is no photo. */
export function Cover({ photoId, ...drawn }: Props): ReactElement {
  const drawing = <CategoryDrawing {...drawn} />;
  return photoId ? <Photo id={photoId} missing={drawing} /> : drawing;
}
