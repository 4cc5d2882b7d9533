import type { ReactElement } from 'react';
import { ItemRow } from '@/components/item-row';
import { openItem } from '@/components/links';
import { SearchSheet } from '@/components/search-sheet';
import { searchTextOf } from '@/domain/search/search-text';
import type { Item } from '@/domain/types';

interface Props {
  title: string;
  items: readonly Item[];
  onClose: () => void;
}

/** All of a list that the page shows the beginning of. */
export function ItemsSheet({ title, items, onClose }: Props): ReactElement {
  function open(item: Item) {
    onClose();
    openItem(item);
  }
  return (
    <SearchSheet
      title={title}
      entries={items}
      textOf={searchTextOf}
      row={(item) => <ItemRow item={item} onPress={open} />}
      onClose={onClose}
    />
  );
}
