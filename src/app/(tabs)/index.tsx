import type { ReactElement } from 'react';
import { GalleryScreen } from '@/features/gallery/gallery-screen';
import { TrySampleButton } from '@/features/sample/try-sample-button';
import { UpdateBanner } from '@/features/shell/update-banner';
import { DueStrip } from '@/features/waiting/due-strip';
import { later } from '@/screens/later';

const BackupBanners = later('BackupBanners');
const RestoreButton = later('RestoreButton');
const SelectionBar = later('SelectionBar');

const banners = (
  <>
    <DueStrip />
    <BackupBanners />
    <UpdateBanner />
  </>
);

const starters = (
  <>
    <TrySampleButton />
    <RestoreButton />
  </>
);

export default function Gallery(): ReactElement {
  return <GalleryScreen banners={banners} starters={starters} SelectionBar={SelectionBar} />;
}
