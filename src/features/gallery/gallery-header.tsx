import { t } from '@lingui/core/macro';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type FunctionComponent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SettingsGear } from '@/components/tab-screen';
import { testsOf } from '@/domain/search/filter';
import { useGallery } from '@/state/gallery';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { useIsWide, useRoom } from '@/ui/room';
import { ScreenSearch } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { addItem } from './add-item';
import { CategoryChips } from './category-chips';
import { FilterSheet } from './filter-sheet';
import { MoreSheet } from './more-sheet';
import { ShelfTabs } from './shelf-tabs';
import { SortSheet } from './sort-sheet';
import { ViewToggle } from './view-toggle';

const ROOM_FOR_ONE_ROW = 1200;

function Search(): ReactElement {
  const query = useGallery((gallery) => gallery.query);

  return (
    <ScreenSearch label={t`Search`} value={query} onChange={(text) => useGallery.setState({ query: text })} />
  );
}

export const GalleryHeader: FunctionComponent<{ showsItems: boolean }> = memo(function GalleryHeader({
  showsItems,
}) {
  const [sheet, setSheet] = useState<'sort' | 'filter' | 'more' | null>(null);
  const filterCount = useGallery(({ filter }) => testsOf(filter).length);
  const isWide = useIsWide();
  const isOneRow = useRoom() >= ROOM_FOR_ONE_ROW;
  const close = () => setSheet(null);
  const finding = (
    <Row gap="none" style={isOneRow ? styles.findingBeside : styles.inset}>
      <Column grow style={styles.search}>
        <Search />
      </Column>
      <IconButton
        kind={filterCount > 0 ? 'tinted' : 'plain'}
        label={filterCount > 0 ? t`Filter, ${filterCount} active` : t`Filter`}
        icon={ListFilter}
        count={filterCount}
        onPress={() => setSheet('filter')}
      />
      <IconButton label={t`Sort`} icon={ArrowDownUp} onPress={() => setSheet('sort')} />
      <ViewToggle />
    </Row>
  );
  return (
    <Column gap={isWide ? 's' : 'none'} style={isWide ? styles.wide : styles.narrow}>
      <Row wrap gap="none" style={styles.inset}>
        <Text variant={isWide ? 'title' : 'heading'} level={1} style={styles.title}>{t`Gallery`}</Text>
        <ShelfTabs />
        {isOneRow && finding}
        <IconButton label={t`More`} icon={Ellipsis} onPress={() => setSheet('more')} />
        <SettingsGear />
        {isWide && (
          <Button kind="primary" label={t`Add item`} icon={Plus} onPress={addItem} style={styles.add} />
        )}
      </Row>
      {!isOneRow && finding}
      <CategoryChips />
      {sheet === 'sort' && <SortSheet onClose={close} />}
      {sheet === 'filter' && <FilterSheet onClose={close} />}
      {sheet === 'more' && <MoreSheet showsItems={showsItems} onClose={close} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  narrow: { rowGap: 2 },
  wide: { paddingTop: space.l, paddingBottom: space.xs },
  // An icon's own margin makes up the rest on the right.
  inset: { paddingLeft: space.l, paddingRight: space.xs },
  title: { marginRight: space.s },
  search: { marginRight: space.xs },
  findingBeside: { width: '40%', maxWidth: 460 },
  add: { marginLeft: space.s, marginRight: space.m },
});
