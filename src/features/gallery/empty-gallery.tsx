import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryDrawing } from '@/components/drawings/category-drawing';
import { shelvesOf } from '@/domain/items/shelves';
import { NO_FILTER } from '@/domain/search/filter';
import { searchTextOf } from '@/domain/search/search-text';
import { matcher } from '@/domain/text';
import { useGallery } from '@/state/gallery';
import { useSnapshot } from '@/state/snapshot';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { radius, space } from '@/ui/tokens';
import { addItem } from './add-item';

const cabinet = (
  <Row gap="none">
    {(['wig', 'head', 'clothes'] as const).map((category, place) => (
      <Picture key={category} category={category} tilt={(place - 1) * 8} />
    ))}
  </Row>
);

function Picture({ category, tilt }: { category: 'wig' | 'head' | 'clothes'; tilt: number }): ReactElement {
  return (
    <View style={[styles.picture, tilt === 0 ? styles.middle : { transform: [{ rotate: `${tilt}deg` }] }]}>
      <CategoryDrawing category={category} seed={category} />
    </View>
  );
}

export function EmptyGallery({ starters }: { starters: ReactNode }): ReactElement {
  const { shelf, query } = useGallery();
  const shelves = shelvesOf(useSnapshot().items);
  if (shelves[shelf].length > 0) {
    const isWished =
      shelf !== 'wishlist' && query.trim() !== '' && shelves.wishlist.map(searchTextOf).some(matcher(query));
    const advice = isWished ? t`There is a match on your wishlist.` : t`Try another word, or fewer filters.`;
    return (
      <EmptyState title={t`Nothing matches`} message={advice}>
        <Button
          label={t`Clear search and filters`}
          onPress={() => useGallery.setState({ query: '', filter: NO_FILTER })}
        />
      </EmptyState>
    );
  }
  if (shelf === 'cancelled') return <EmptyState title={t`No cancelled orders`} />;
  if (shelf === 'wishlist') {
    return (
      <EmptyState
        title={t`No wishes yet`}
        message={t`Keep what you have your eye on here. Wishes count in none of your figures.`}
      >
        <Button kind="primary" label={t`Add wish`} icon={Plus} onPress={addItem} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      picture={cabinet}
      title={t`No items yet`}
      message={t`Add a head, a wig or a whole preorder. It all stays on this device.`}
    >
      <Button kind="primary" label={t`Add item`} icon={Plus} onPress={addItem} />
      <Row wrap style={styles.starters}>
        {starters}
        <Button kind="plain" label={t`Import spreadsheet`} onPress={() => router.push('/import')} />
      </Row>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  picture: { width: 80, height: 80, marginHorizontal: -space.xs, borderRadius: radius.l, overflow: 'hidden' },
  starters: { justifyContent: 'center' },
  middle: { width: 104, height: 104, zIndex: 1 },
});
