import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import FileDown from 'lucide-react-native/icons/file-down';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { shelvesOf } from '@/domain/items/shelves';
import { useGallery } from '@/state/gallery';
import { useSnapshot } from '@/state/snapshot';
import { Menu } from '@/ui/menu';
import { useIsWide } from '@/ui/room';
import { startSelecting } from './selection/selection';
import { ViewOptions } from './view-options';

export function MoreSheet({
  showsItems,
  onClose,
}: {
  showsItems: boolean;
  onClose: () => void;
}): ReactElement {
  const entries = [
    { title: t`Select items`, icon: ListChecks, onPress: startSelecting },
    { title: t`Add order`, icon: PackagePlus, onPress: () => router.push('/order/new') },
    { title: t`Add from photos`, icon: Images, onPress: () => router.push('/add-from-photos') },
    { title: t`Export or print`, icon: FileDown, onPress: () => router.push('/export') },
  ];
  const hasCancelled = shelvesOf(useSnapshot().items).cancelled.length > 0;
  if (!useIsWide() && hasCancelled)
    entries.push({
      title: t`Cancelled orders`,
      icon: Ban,
      onPress: () => useGallery.setState({ shelf: 'cancelled' }),
    });
  const slideshow = { title: t`Slideshow`, icon: Play, onPress: () => router.push('/slideshow') };
  return (
    <Menu title={t`More`} entries={showsItems ? [slideshow, ...entries] : entries} onClose={onClose}>
      <ViewOptions />
    </Menu>
  );
}
