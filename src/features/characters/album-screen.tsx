import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cameo } from '@/components/drawings/category-drawing';
import { TabScreen } from '@/components/tab-screen';
import { charactersByName, characterTextOf, linkedTo } from '@/domain/characters';
import { batchesOf } from '@/domain/lists';
import { matcher } from '@/domain/text';
import { useSnapshot } from '@/state/snapshot';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { GRID_CELL, GridRow } from '@/ui/grid-row';
import { LongList } from '@/ui/long-list';
import { useColumnCount, useIsWide } from '@/ui/room';
import { ScreenSearch } from '@/ui/search-field';
import { space } from '@/ui/tokens';
import { CharacterCard } from './character-card';

/** Fewer than this are seen at a glance. */
const SEARCH_FROM = 7;

const addCharacter = () => router.push('/character/new');

function EmptyAlbum(): ReactElement {
  return (
    <EmptyState
      picture={<Cameo category="head" seed="album" />}
      title={t`Create your first character`}
      message={t`A character brings a head, a body, eyes, a wig and a wardrobe together, with a story of its own.`}
    >
      <Button kind="primary" icon={Plus} label={t`New character`} onPress={addCharacter} />
    </EmptyState>
  );
}

export function AlbumScreen(): ReactElement {
  const { characters, items } = useSnapshot();
  const [query, setQuery] = useState('');

  const columns = useColumnCount(220);
  const AddButton = useIsWide() ? Button : IconButton;
  const count = characters.length;
  const matches = matcher(query);
  const sorted = charactersByName(characters);
  const found = query ? sorted.filter((character) => matches(characterTextOf(character))) : sorted;
  if (count === 0) {
    return (
      <TabScreen title={t`OC Album`} maxWidth={FULL_WIDTH}>
        <EmptyAlbum />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t`OC Album`}
      subtitle={plural(count, { one: '# character', other: '# characters' })}
      actions={<AddButton kind="primary" icon={Plus} label={t`New character`} onPress={addCharacter} />}
      maxWidth={FULL_WIDTH}
      scroll={false}
    >
      {(count >= SEARCH_FROM || query !== '') && (
        <View style={styles.search}>
          <ScreenSearch label={t`Search characters`} value={query} onChange={setQuery} />
        </View>
      )}
      <LongList
        rows={batchesOf(found, columns)}
        rowHeight={320}
        columns={columns}
        query={query}
        padding={styles.list}
        empty={
          <EmptyState
            title={t`No character matches`}
            message={t`Try a name, or a word from a profile or a trait.`}
          />
        }
      >
        {(row) => (
          <GridRow filled={row.length / columns}>
            {row.map((character, place) => (
              <View key={place} style={styles.cell}>
                <CharacterCard character={character} linked={linkedTo(character.id, items)} />
              </View>
            ))}
          </GridRow>
        )}
      </LongList>
    </TabScreen>
  );
}

const FULL_WIDTH = 4000;
const GUTTER = 6;

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.l, paddingBottom: space.xs },
  list: { paddingHorizontal: space.l - GUTTER, paddingBottom: space.xl },
  cell: { ...GRID_CELL, padding: GUTTER },
});
