import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ItemRow } from '@/components/item-row';
import { Cover } from '@/components/photos/cover';
import { SearchSheet } from '@/components/search-sheet';
import { WEARABLE, wearerOf } from '@/domain/diary/looks';
import { garmentsFor, withToggled, type Garment } from '@/domain/diary/wardrobe';
import { CATEGORY_GROUP_LABELS } from '@/domain/labels';
import { searchTextOf } from '@/domain/search/search-text';
import { dotted } from '@/domain/text';
import type { Category, Entry, Id, Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { Tick } from '@/ui/toggles';
import { radius, space } from '@/ui/tokens';
import { Caption, MAX_TILES, Tile, TileStrip } from '../tiles';

const textOf = ({ item }: Garment) => searchTextOf(item);

const describeFit = ({ fits }: Garment) => (fits === null ? '' : fits ? t`Fits` : t`Does not fit`);

function TickedCover({ item, isOn }: { item: Item; isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Cover of={item} />
      <View style={[StyleSheet.absoluteFill, styles.frame, isOn && styles.on]}>
        {isOn && <Tick checked />}
      </View>
    </>
  );
}

interface ShelfProps {
  characterId: Id;
  category: Category;
  worn: readonly Id[];
  onToggle: (item: Item) => void;
}

function Shelf({ characterId, category, worn, onToggle }: ShelfProps): ReactElement | null {
  const { snapshot } = useJournal();
  // Put in order once, so that no tile moves under a finger.
  const [wornAtFirst] = useState(worn);
  const garments = useMemo(
    () => garmentsFor(characterId, category, snapshot.items, wornAtFirst),
    [characterId, category, snapshot.items, wornAtFirst],
  );
  const [isOpen, setOpen] = useState(false);
  const count = garments.length;
  if (count === 0) return null;
  const title = CATEGORY_GROUP_LABELS[category]();
  const close = () => setOpen(false);

  function describeWearer({ item }: Garment) {
    const wearerId = wearerOf(item, snapshot.entries) ?? characterId;
    const wearer = wearerId !== characterId && snapshot.character(wearerId)?.name;
    return wearer ? t`Worn by ${wearer}` : '';
  }

  return (
    <Column gap="none">
      <Row spread>
        <Text variant="label" level={2}>
          {title}
        </Text>
        {count > MAX_TILES && (
          <Button kind="plain" label={t`See all ${count}`} onPress={() => setOpen(true)} />
        )}
      </Row>
      <TileStrip label={title}>
        {garments
          .filter(({ id }, place) => place < MAX_TILES || worn.includes(id))
          .map((garment) => (
            <Tile
              key={garment.id}
              role="checkbox"
              aria-checked={worn.includes(garment.id)}
              picture={<TickedCover item={garment.item} isOn={worn.includes(garment.id)} />}
              title={garment.item.name}
              onPress={() => onToggle(garment.item)}
            >
              <Caption text={describeFit(garment)} tone={garment.fits ? 'green' : 'muted'} />
              <Caption text={describeWearer(garment)} tone="accent" />
            </Tile>
          ))}
      </TileStrip>
      {isOpen && (
        <SearchSheet
          title={title}
          entries={garments}
          textOf={textOf}
          row={(garment) => (
            <ItemRow
              item={garment.item}
              detail={dotted(describeFit(garment), describeWearer(garment))}
              selected={worn.includes(garment.id)}
              onPress={onToggle}
            />
          )}
          footer={() => <Button kind="primary" label={t`Done`} onPress={close} />}
          onClose={close}
        />
      )}
    </Column>
  );
}

/** For the `itemIds` of a look. */
export function WardrobeField({ characterId }: { characterId: Id }): ReactElement[] {
  const { snapshot } = useJournal();
  const { value, onChange } = useController<Entry, 'itemIds'>({ name: 'itemIds' }).field;
  const toggle = (item: Item) => onChange(withToggled(value, item, snapshot.item));
  return WEARABLE.map((category) => (
    <Shelf key={category} characterId={characterId} category={category} worn={value} onToggle={toggle} />
  ));
}

const useStyles = makeStyles((palette) => ({
  frame: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: space.xs, borderRadius: radius.m },
  on: { borderWidth: 3, borderColor: palette.accent },
}));
