import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { openEntry, openItem, writeEntry } from '@/components/links';
import { Cover } from '@/components/photos/cover';
import { EntryCover } from '@/components/photos/entry-cover';
import { formatDay } from '@/domain/days';
import { itemsIn, wearerOf, withoutRepeats } from '@/domain/diary/looks';
import { isKept } from '@/domain/items/shelves';
import type { Entry, Id, Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useShowMore } from '@/ui/long-lists';
import { Text } from '@/ui/text';
import { Caption, MAX_TILES, Tile, TileStrip } from '../tiles';
import { wearingAgain } from '../wear-again';

interface LookProps {
  look: Entry;
  wearer?: string;
  action?: ReactNode;
}

function LookTile({ look, wearer, action }: LookProps): ReactElement {
  const day = formatDay(look.day, useToday());
  return (
    <Tile picture={<EntryCover entry={look} />} action={action} onPress={() => openEntry(look)}>
      <Caption text={day} tone="text" />
      <Caption text={wearer} />
    </Tile>
  );
}

function PastLook({ look }: { look: Entry }): ReactElement {
  const wearAgain = wearingAgain(useJournal(), look);
  const day = formatDay(look.day, useToday());
  const button = wearAgain && (
    <Button snug label={t`Wear`} aria-label={t`Wear again: ${day}`} onPress={wearAgain} />
  );
  return <LookTile look={look} action={button} />;
}

function PastLooks({
  looks,
  children,
}: {
  looks: Entry[];
  children: (look: Entry) => ReactElement;
}): ReactElement {
  const [shown, more] = useShowMore(looks, MAX_TILES, MAX_TILES, () => t`Earlier looks`);
  return (
    <TileStrip label={t`Past looks`}>
      {shown.map(children)}
      {more}
    </TileStrip>
  );
}

/** `looks` are the character's, the latest first. */
export function WearingCard({ characterId, looks }: { characterId: Id; looks: Entry[] }): ReactElement {
  const { snapshot } = useJournal();
  const latest = looks[0]!;
  const past = withoutRepeats(looks.slice(1));
  const items = itemsIn(latest, snapshot).filter(isKept);
  const wearerOfItem = (item: Item) => snapshot.character(wearerOf(item, snapshot.entries) ?? '');
  const worn = items.filter((item) => wearerOfItem(item)?.id === characterId);
  const lent = items.filter((item) => !worn.includes(item));
  const newLook = (
    <Button
      kind="plain"
      label={t`New look`}
      onPress={() => writeEntry({ kind: 'look', character: characterId })}
    />
  );
  return (
    <Card title={t`Wearing now`} aside={newLook}>
      <TileStrip label={t`Latest look`}>
        <LookTile look={latest} />
        {worn.map((item) => (
          <Tile
            key={item.id}
            picture={<Cover of={item} />}
            title={item.name}
            onPress={() => openItem(item)}
          />
        ))}
      </TileStrip>
      {lent.map((item) => {
        const [name, wearer] = [item.name, wearerOfItem(item)?.name ?? ''];
        return <Text key={item.id} variant="small" tone="muted">{t`${wearer} has borrowed “${name}”.`}</Text>;
      })}
      {past.length > 0 && (
        <>
          <Text variant="label" tone="muted" level={3}>{t`Past looks`}</Text>
          <PastLooks looks={past}>{(look) => <PastLook key={look.id} look={look} />}</PastLooks>
        </>
      )}
    </Card>
  );
}

/** `looks` are those that the item was in. */
export function WornCard({ item, looks }: { item: Item; looks: Entry[] }): ReactElement {
  const { snapshot } = useJournal();
  const nameOf = (id: Id = '') => snapshot.character(id)?.name;
  const wearer = nameOf(wearerOf(item, snapshot.entries));
  return (
    <Card title={t`Looks`} aside={wearer && <Text variant="label" tone="muted">{t`Worn by ${wearer}`}</Text>}>
      <PastLooks looks={withoutRepeats(looks)}>
        {(look) => <LookTile key={look.id} look={look} wearer={nameOf(look.ocIds[0])} />}
      </PastLooks>
    </Card>
  );
}
