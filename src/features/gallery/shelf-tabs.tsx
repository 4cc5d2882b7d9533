import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { shelvesOf } from '@/domain/items/shelves';
import { countItems } from '@/domain/labels';
import { useGallery } from '@/state/gallery';
import { useSnapshot } from '@/state/snapshot';
import { Row } from '@/ui/layout';
import { useIsWide } from '@/ui/room';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { stopSelecting } from './selection/selection';

const LABELS = {
  collection: countItems,
  wishlist: (count: number) => plural(count, { 0: 'Wishlist', one: '# wish', other: '# wishes' }),
  cancelled: (count: number) => plural(count, { other: '# cancelled' }),
};

/** The shelves with their counts, in the room that the header leaves. */
export function ShelfTabs(): ReactElement {
  const styles = useStyles();
  const open = useGallery((gallery) => gallery.shelf);
  const { items, isWhole } = useSnapshot();
  const shelves = shelvesOf(items);
  const isWide = useIsWide();
  if (!isWhole) return <Row grow />;
  // A phone's header has room for two. There, More leads to the cancelled orders.
  const isOffered = {
    collection: true,
    wishlist: isWide || open !== 'cancelled',
    cancelled: open === 'cancelled' || (isWide && shelves.cancelled.length > 0),
  };
  const offered = (['collection', 'wishlist', 'cancelled'] as const).filter((shelf) => isOffered[shelf]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <Row gap="xs" role="tablist" aria-label={t`Shelves`}>
        {offered.map((shelf) => (
          <Touchable
            key={shelf}
            role="tab"
            aria-selected={shelf === open}
            style={styles.tab}
            onPress={() => {
              if (shelf !== useGallery.getState().shelf) stopSelecting();
              useGallery.setState({ shelf });
            }}
          >
            <Text
              variant="label"
              tone={shelf === open ? 'text' : 'muted'}
              style={[styles.label, shelf === open && styles.open]}
            >
              {LABELS[shelf](shelves[shelf].length)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  // With large text it takes a line of its own.
  line: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(112), marginHorizontal: -space.xs },
  tab: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    paddingTop: 6,
    paddingHorizontal: space.xs,
    outlineOffset: -2,
  },
  label: { alignSelf: 'flex-start', paddingBottom: 2, borderBottomWidth: 2, borderColor: 'transparent' },
  open: { borderColor: palette.accent },
}));
