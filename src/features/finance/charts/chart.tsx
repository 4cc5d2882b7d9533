import { t } from '@lingui/core/macro';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { logError } from '@/platform/log';
import { lazily, preload } from '@/ui/lazy';
import { Text } from '@/ui/text';
import type { ChartProps } from './echart';

function Unavailable(): ReactElement {
  return <Text variant="small" tone="muted">{t`The chart could not be loaded. Reload to try again.`}</Text>;
}

const load = (): Promise<ComponentType<ChartProps>> =>
  import('./echart').then(
    (loaded) => loaded.EChart,
    (error: unknown) => {
      logError('loading the charts', error);
      return Unavailable;
    },
  );

const EChart = lazily(load);

const IDLE_MS = 2000;

/** Fetches ECharts once the app has settled, so that the first visit to Finance need not. */
export function ChartUpkeep(): null {
  useEffect(() => {
    const timer = setTimeout(preload, IDLE_MS, load);
    return () => clearTimeout(timer);
  }, []);
  return null;
}

/** Holds its room while ECharts loads. It is only a picture: its card gives the same figures as text. */
export function Chart(props: ChartProps): ReactElement {
  const { width, height } = props;
  return (
    <View aria-hidden testID="chart" style={{ width, height }}>
      {width > 0 && <EChart {...props} />}
    </View>
  );
}
