import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useChoosing } from '@/components/form/use-choosing';
import { ItemRow } from '@/components/item-row';
import { SearchSheet } from '@/components/search-sheet';
import { shelvesOf } from '@/domain/items/shelves';
import { searchTextOf } from '@/domain/search/search-text';
import { byName } from '@/domain/text';
import type { Id, Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';

interface Props {
  without: readonly Id[];
  onPick: (items: Item[]) => void;
  onClose: () => void;
}

/** Wishes first, then what was added last. */
export function ItemPicker({ without, onPick, onClose }: Props): ReactElement {
  const { snapshot } = useJournal();
  const [items] = useState(() => {
    const { wishlist, collection } = shelvesOf(snapshot.items);
    const newestFirst = [...collection].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    return [...[...wishlist].sort(byName), ...newestFirst].filter(({ id }) => !without.includes(id));
  });
  const { chosen, toggle, done, close } = useChoosing<Item>({ value: [], onChange: onPick, onClose });
  return (
    <SearchSheet
      title={t`Existing item or wish`}
      entries={items}
      textOf={searchTextOf}
      row={(item) => <ItemRow item={item} selected={chosen.includes(item)} onPress={() => toggle(item)} />}
      empty={t`There is no other item or wish yet.`}
      footer={() => (
        <Button
          kind="primary"
          label={plural(chosen.length, { 0: 'Add', one: 'Add # item', other: 'Add # items' })}
          disabled={chosen.length === 0}
          onPress={done}
        />
      )}
      onClose={close}
    />
  );
}
