import type { ReactElement } from 'react';
import { ItemDiary } from '@/features/diary/routes';
import { ItemDetailScreen } from '@/features/item/detail/item-detail';

export default function Item(): ReactElement {
  return <ItemDetailScreen Diary={ItemDiary} />;
}
