// What the diary shows on an item's or a character's page.
import { t } from '@lingui/core/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Shirt from 'lucide-react-native/icons/shirt';
import { useMemo, type ReactElement } from 'react';
import { writeEntry } from '@/components/links';
import { looksOf, WEARABLE } from '@/domain/diary/looks';
import { characterStory, isEmpty } from '@/domain/diary/timeline';
import { canBeWorn } from '@/domain/diary/wardrobe';
import type { Character, Item } from '@/domain/types';
import { useItemStory } from '@/state/item-story';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { WearingCard, WornCard } from './looks-cards';
import { StoryCard } from './story-card';

export function ItemDiary({ item }: { item: Item }): ReactElement {
  const story = useItemStory(item);
  const looks = looksOf(item.id, useSnapshot().entries);
  const write = () => writeEntry({ items: item.id });
  return (
    <>
      {looks.length > 0 && <WornCard item={item} looks={looks} />}
      {!isEmpty(story) && <StoryCard id={item.id} story={story} onWrite={write} />}
    </>
  );
}

export function CharacterDiary({ character: { id } }: { character: Character }): ReactElement {
  const { items, entries } = useSnapshot();
  const today = useToday();
  const story = useMemo(() => characterStory(id, { items, entries }, today), [id, items, entries, today]);
  const looks = looksOf(id, entries);
  const offersLook =
    looks.length === 0 && items.some((item) => WEARABLE.includes(item.category) && canBeWorn(item));
  const write = () => writeEntry({ character: id });
  return (
    <>
      {looks.length > 0 && <WearingCard characterId={id} looks={looks} />}
      {(offersLook || isEmpty(story)) && (
        <Row wrap>
          {isEmpty(story) && <Button icon={NotebookPen} label={t`New entry`} onPress={write} />}
          {offersLook && (
            <Button
              icon={Shirt}
              label={t`New look`}
              onPress={() => writeEntry({ kind: 'look', character: id })}
            />
          )}
        </Row>
      )}
      {!isEmpty(story) && <StoryCard id={id} story={story} onWrite={write} />}
    </>
  );
}
