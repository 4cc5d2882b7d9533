import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, type ComponentType, type FunctionComponent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WhenWhole } from '@/components/when-whole';
import type { Item } from '@/domain/types';
import { onShortcut } from '@/platform/page';
import { forwardDroppedPictures } from '@/platform/photos/picker';
import { useShownItems } from '@/state/gallery';
import { IconButton } from '@/ui/button';
import { useIsWide } from '@/ui/room';
import { Page } from '@/ui/screen';
import { radius, space } from '@/ui/tokens';
import { WhileFocused } from '@/ui/while-focused';
import { addItem } from './add-item';
import { EmptyGallery } from './empty-gallery';
import { GalleryHeader } from './gallery-header';
import { ItemList } from './item-list';
import { useSelection } from './selection/selection';
import { SlidingBar } from './sliding-bar';

interface Props {
  /** What other features have to say, above the items. */
  banners: ReactNode;
  /** More ways to begin, in an empty journal. */
  starters: ReactNode;
  /** Handed in, since its forms load after the Gallery. */
  SelectionBar: ComponentType<{ shown: readonly Item[] }>;
}

const takeShortcut = () => onShortcut('n', addItem);
const takeDroppedPictures = () => forwardDroppedPictures(addItem);

export const GalleryScreen: FunctionComponent<Props> = memo(function GalleryScreen({
  banners,
  starters,
  SelectionBar,
}) {
  const items = useShownItems();
  const isSelecting = useSelection((selection) => selection !== null);
  const isWide = useIsWide();
  const empty = useMemo(
    () => (
      <WhenWhole>
        <EmptyGallery starters={starters} />
      </WhenWhole>
    ),
    [starters],
  );
  return (
    <Page title={t`Gallery`}>
      <WhileFocused effect={takeShortcut} />
      <WhileFocused effect={takeDroppedPictures} />
      <SlidingBar bar={<GalleryHeader showsItems={items.length > 0} />}>
        <ItemList items={items} banners={banners} empty={empty} />
      </SlidingBar>
      {isSelecting ? (
        <SelectionBar shown={items} />
      ) : (
        !isWide &&
        items.length > 0 && (
          <IconButton kind="primary" label={t`Add item`} icon={Plus} onPress={addItem} style={styles.add} />
        )
      )}
    </Page>
  );
});

const styles = StyleSheet.create({
  add: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: 56,
    height: 56,
    borderRadius: radius.round,
    boxShadow: '0 6px 16px rgba(90, 20, 45, 0.35)',
  },
});
