import type { ReactElement } from 'react';
import { SampleBanner } from '@/features/sample/sample-banner';
import { Shell } from '@/features/shell/shell';
import { later } from '@/screens/later';

export { CrashNotice as ErrorBoundary } from '@/features/shell/notices';

const Upkeep = later('Upkeep');

export default function RootLayout(): ReactElement {
  return (
    <Shell>
      <SampleBanner />
      <Upkeep />
    </Shell>
  );
}
