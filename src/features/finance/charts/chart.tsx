import { t } from '@lingui/core/macro';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/text';
import type { ChartProps } from './echart';

function Unavailable(): ReactElement {
  return <Text variant="small" tone="muted">{t`The chart could not be loaded. Reload to try again.`}</Text>;
}

/** Holds its room while ECharts loads. It is only a picture: its card gives the same figures as text. */
export function Chart(props: ChartProps): ReactElement {
  const { width, height } = props;
  // Not React's lazy: Suspense would hold the chart back for 300 ms, however soon it arrived.
  const [loaded, setLoaded] = useState<{ EChart: ComponentType<ChartProps> }>();
  useEffect(() => {
    import('./echart').then(setLoaded, () => setLoaded({ EChart: Unavailable }));
  }, []);
  return (
    <View aria-hidden testID="chart" style={{ width, height }}>
      {loaded && width > 0 && <loaded.EChart {...props} />}
    </View>
  );
}
