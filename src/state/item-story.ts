import { useMemo } from 'react';
import { itemStory, type Story } from '@/domain/diary/timeline';
import type { Item } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';

export function useItemStory(item: Item): Story {
  const { items, entries } = useSnapshot();
  const today = useToday();
  return useMemo(() => itemStory(item, { items, entries }, today), [item, items, entries, today]);
}
