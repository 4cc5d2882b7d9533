import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import type { EChartsOption } from 'echarts';
import { init, use as register, type EChartsType } from 'echarts/core';
// Each registers itself. Metro would bundle every kind of chart from 'echarts/charts'.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/gridSimple';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

register(SVGRenderer);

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
    const made = init(surface.current, null, { renderer: 'svg', width, height });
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
