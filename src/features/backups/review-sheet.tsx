import type { ReactElement } from 'react';
import type { Review } from '@/backup/state';
import { MergeSheet } from './merge/merge-sheet';
import { RestoreSheet } from './restore-sheet';

export function ReviewSheet({ review }: { review: Review }): ReactElement {
  return review.kind === 'restore' ? <RestoreSheet {...review} /> : <MergeSheet {...review} />;
}
