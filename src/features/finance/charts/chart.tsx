import { t } from '@lingui/core/macro';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/text';
import type { ChartProps } from './echart';

function Unavailable(): ReactElement {
  return <Text variant="small" tone="muted">{t`The chart could not be loaded. Reload to try again.`}</Text>;
}

const EChart = lazy<ComponentType<ChartProps>>(() =>
  import('./echart').then(
    (loaded) => ({ default: loaded.EChart }),
    () => ({ default: Unavailable }),
  ),
);

/** Holds its room while ECharts loads. It is only a picture: its card gives the same figures as text. */
export function Chart(props: ChartProps): ReactElement {
  const { width, height } = props;
  return (
    <View aria-hidden testID="chart" style={{ width, height }}>
      <Suspense>{width > 0 && <EChart {...props} />}</Suspense>
    </View>
  );
}
