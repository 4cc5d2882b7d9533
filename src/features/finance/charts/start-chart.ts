// A file of its own, so that loading a chart's code does not yet run all of ECharts.
import { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init, use as register, type EChartsType } from 'echarts/core';
// Each registers itself. Metro would bundle every kind of chart from 'echarts/charts'.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/gridSimple';

register(SVGRenderer);

export const startChart = (surface: HTMLElement | null, width: number, height: number): EChartsType =>
  init(surface, null, { renderer: 'svg', width, height });
