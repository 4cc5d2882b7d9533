import SvgChart from '@wuba/react-native-echarts/svgChart';
import type { EChartsOption } from 'echarts';
import type { EChartsType } from 'echarts/core';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { startChart } from './start-chart';

export interface ChartProps {
  option: EChartsOption;
  width: number;
  height: number;
  /** Told which entry of the series was tapped. */
  onPick?: (index: number) => void;
}

export function EChart({ option, width, height, onPick }: ChartProps): ReactElement {
  const surface = useRef<HTMLElement>(null);
  const chart = useRef<EChartsType>(null);
  const pick = useEffectEvent((index: number) => onPick?.(index));

  useEffect(() => {
    const made = startChart(surface.current, width, height);
    made.on('click', ({ dataIndex }) => pick(dataIndex));
    chart.current = made;
    return () => made.dispose();
  }, [width, height]);

  // A new size makes a new chart, which needs the option again.
  useEffect(() => {
    chart.current?.setOption({ ...option, animation: false }, { notMerge: true });
  }, [option, width, height]);

  return <SvgChart ref={surface} handleGesture={Boolean(onPick)} />;
}
