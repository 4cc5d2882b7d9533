import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { shelfOf } from '@/domain/items/shelves';
import { isOverdue, statusOf } from '@/domain/items/status';
import { STATUS_LABELS } from '@/domain/labels';
import type { Day, Item, Status } from '@/domain/types';
import { useToday } from '@/state/today';
import { Badge } from '@/ui/badge';
import type { Tint } from '@/ui/tokens';

const TINTS: Record<Status, Tint> = {
  owned: 'green',
  awaiting_payment: 'amber',
  awaiting_delivery: 'blue',
  at_makeup: 'violet',
  sold: 'neutral',
};

/** The status first, then whatever else is urgent. */
export function badgesOf(item: Item, today: Day): { label: string; tint: Tint }[] {
  const shelf = shelfOf(item);
  if (shelf === 'wishlist') return [{ label: t`Wish`, tint: 'accent' }];
  if (shelf === 'cancelled') return [{ label: t`Cancelled`, tint: 'neutral' }];
  if (shelf === 'deleted') return [{ label: t`Deleted`, tint: 'neutral' }];
  const status = statusOf(item);
  const badge = { label: STATUS_LABELS[status](), tint: TINTS[status] };
  return isOverdue(item, today) ? [badge, { label: t`Overdue`, tint: 'red' }] : [badge];
}

/** The status, and beside it any overdue payment. The parent lays them out. */
export function StatusBadges({ item }: { item: Item }): ReactElement[] {
  // Keyed by place, so that a recycled tile keeps its views.
  return badgesOf(item, useToday()).map((badge, place) => <Badge key={place} {...badge} />);
}
