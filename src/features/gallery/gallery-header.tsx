import { t } from '@lingui/core/macro';
import { router, useFocusEffect } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { testsOf } from '@/domain/filter';
import { onShortcut } from '@/platform/page';
import { useGallery } from '@/state/gallery';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Menu, type MenuEntry } from '@/ui/menu';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { addItem } from './add-item';
import { CategoryChips } from './category-chips';
import { FilterSheet } from './filter-sheet';
import { startSelecting } from './selection/selection';
import { ShelfTabs } from './shelf-tabs';
import { SortSheet } from './sort-sheet';
import { ViewToggle } from './view-toggle';

const moreActions = (): MenuEntry[] => [
  { title: t`Select items`, icon: ListChecks, onPress: startSelecting },
  { title: t`Add from photos`, icon: Images, onPress: () => router.push('/add-from-photos') },
  { title: t`Export or print`, icon: FileDown, onPress: () => router.push('/export') },
];

function Search(): ReactElement {
  const query = useGallery((gallery) => gallery.query);
  const input = useRef<TextInput>(null);
  useFocusEffect(useCallback(() => onShortcut('/', () => input.current?.focus()), []));
  return (
    <SearchField
      ref={input}
      label={t`Search`}
      placeholder={t`Search name, tag, store…`}
      value={query}
      onChange={(text) => useGallery.setState({ query: text })}
    />
  );
}

export function GalleryHeader({ shown }: { shown: number }): ReactElement {
  const [sheet, setSheet] = useState<'sort' | 'filter' | 'more' | null>(null);
  const filterCount = useGallery(({ filter }) => testsOf(filter).length);
  const isWide = useIsWide();
  const close = () => setSheet(null);
  return (
    <Column gap="xs" style={styles.header}>
      <Column gap="none" style={styles.inset}>
        <Row wrap gap="none">
          <Text variant="title" level={1} style={styles.title}>{t`Gallery`}</Text>
          <IconButton label={t`Sort`} icon={ArrowDownUp} onPress={() => setSheet('sort')} />
          <ViewToggle />
          <IconButton label={t`More`} icon={Ellipsis} onPress={() => setSheet('more')} />
          {isWide && (
            <Button kind="primary" label={t`Add item`} icon={Plus} onPress={addItem} style={styles.add} />
          )}
        </Row>
        <ShelfTabs shown={shown} />
        <Row>
          <Column grow>
            <Search />
          </Column>
          <IconButton
            kind="outline"
            label={filterCount > 0 ? t`Filter, ${filterCount} active` : t`Filter`}
            icon={ListFilter}
            count={filterCount}
            onPress={() => setSheet('filter')}
          />
        </Row>
      </Column>
      <CategoryChips />
      {sheet === 'sort' && <SortSheet onClose={close} />}
      {sheet === 'filter' && <FilterSheet onClose={close} />}
      {sheet === 'more' && <Menu title={t`More`} entries={moreActions()} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.l },
  inset: { paddingHorizontal: space.l },
  title: { flexGrow: 1 },
  add: { marginLeft: space.s },
});
