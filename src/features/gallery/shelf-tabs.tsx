import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { shelvesOf } from '@/domain/shelves';
import { useGallery } from '@/state/gallery';
import { useSnapshot } from '@/state/snapshot';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { stopSelecting } from './selection/selection';

const LABELS = {
  collection: (count: number) => plural(count, { one: '# item', other: '# items' }),
  wishlist: (count: number) => plural(count, { 0: 'Wishlist', one: '# wish', other: '# wishes' }),
  cancelled: (count: number) => plural(count, { other: '# cancelled' }),
};

/** The shelves with their counts, and how many of the open one's items match. */
export function ShelfTabs({ shown }: { shown: number }): ReactElement {
  const styles = useStyles();
  const open = useGallery((gallery) => gallery.shelf);
  const { items, isWhole } = useSnapshot();
  const shelves = shelvesOf(items);
  if (!isWhole) return <Row style={styles.tab} />;
  const offered = (['collection', 'wishlist', 'cancelled'] as const).filter(
    (shelf) => shelf !== 'cancelled' || shelf === open || shelves.cancelled.length > 0,
  );
  return (
    <Row spread>
      <Row wrap gap="l" role="tablist" aria-label={t`Shelves`} style={styles.tabs}>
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
      <Text variant="small" tone="muted" aria-live="polite">
        {shown < shelves[open].length && plural(shown, { other: '# shown' })}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  tabs: { flexShrink: 1, rowGap: 0 },
  tab: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', paddingBottom: space.xs },
  label: { alignSelf: 'flex-start', paddingBottom: 2, borderBottomWidth: 2, borderColor: 'transparent' },
  open: { borderColor: palette.accent },
}));
