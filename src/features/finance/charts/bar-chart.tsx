import type { EChartsOption } from 'echarts';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Bar } from '@/domain/finance/spending';
import { formatPeriod, UNDATED } from '@/domain/periods';
import { deviceLocale } from '@/platform/region';
import { useMoney, usePricesHidden } from '@/state/money';
import { Text } from '@/ui/text';
import { makeStyles, usePalette } from '@/ui/theme';
import { radius, space, type Palette } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { openList, type ListName } from '../links';
import { Chart } from './chart';

const HEIGHT = 188;
const DIGIT_WIDTH = 7;
const ROOM_FOR_SHORT_NAME = 32;

const axisNumber = new Intl.NumberFormat(deviceLocale);
const highestOf = (bars: readonly Bar[]) => Math.max(...bars.map(({ amount }) => amount));

/** Room for the axis, whose top mark can be a digit longer than the highest bar. */
const gutterOf = (bars: readonly Bar[], hidesPrices: boolean) =>
  hidesPrices ? 0 : (axisNumber.format(Math.ceil(highestOf(bars) / 50)).length + 1) * DIGIT_WIDTH + 4;

function optionOf(
  bars: readonly Bar[],
  width: number,
  palette: Palette,
  hidesPrices: boolean,
): EChartsOption {
  const left = gutterOf(bars, hidesPrices);
  const names = (width - left) / bars.length < ROOM_FOR_SHORT_NAME ? 'narrow' : 'short';
  const fontFamily = Platform.select({ web: 'system-ui, sans-serif', default: 'sans-serif' });
  const label = { color: palette.muted, fontSize: 12, fontFamily };
  return {
    // The columns that are tapped lie over this grid, so ECharts must not move it.
    grid: { left, right: 0, top: 10, bottom: 24, outerBoundsMode: 'none' },
    xAxis: {
      type: 'category',
      data: bars.map(({ period }) => formatPeriod(period, names)),
      axisLabel: { ...label, interval: 0, hideOverlap: true, textMargin: 0, showMaxLabel: true },
      axisLine: { lineStyle: { color: palette.edge } },
    },
    yAxis: {
      type: 'value',
      splitNumber: 3,
      minInterval: 100,
      axisLabel: {
        ...label,
        show: !hidesPrices,
        formatter: (cents: number) => axisNumber.format(cents / 100),
      },
      splitLine: { lineStyle: { color: palette.line } },
    },
    series: {
      type: 'bar',
      silent: true,
      barMaxWidth: 36,
      barMinHeight: 3,
      itemStyle: { borderRadius: [5, 5, 0, 0] },
      data: bars.map(({ period, amount }) => ({
        value: amount || null,
        itemStyle: { color: period === UNDATED ? palette.muted : palette.accent },
      })),
    },
  };
}

/** The whole height of each bar's column is a link, for a thumb, a keyboard and a screen reader alike. */
interface Props {
  bars: readonly Bar[];
  caption: string;
  /** What a bar opens. */
  list: ListName;
}

export function BarChart({ bars, caption, list }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const [pointed, setPointed] = useState<Bar | null>(null);
  const hidesPrices = usePricesHidden();
  const option = useMemo(
    () => optionOf(bars, width, palette, hidesPrices),
    [bars, width, palette, hidesPrices],
  );
  const describe = ({ period, amount }: Bar) => `${formatPeriod(period)}: ${money(amount)}`;
  return (
    <>
      <Text variant="small" tone="muted">
        {pointed && bars.includes(pointed) ? describe(pointed) : caption}
      </Text>
      <View
        testID="bars"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Chart option={option} width={width} height={HEIGHT} />
        <View style={[StyleSheet.absoluteFill, styles.columns, { left: gutterOf(bars, hidesPrices) }]}>
          {bars.map((bar) =>
            bar.amount === 0 ? (
              <View key={bar.period} style={styles.column} />
            ) : (
              <Touchable
                key={bar.period}
                role="link"
                aria-label={describe(bar)}
                style={[styles.column, bar === pointed && styles.pointed]}
                onPress={() => openList(list, bar.period)}
                onPressIn={() => setPointed(bar)}
                onHoverIn={() => setPointed(bar)}
                onFocus={() => setPointed(bar)}
                onPressOut={() => setPointed(null)}
                onHoverOut={() => setPointed(null)}
                onBlur={() => setPointed(null)}
              />
            ),
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  plot: { height: HEIGHT, marginTop: space.s },
  columns: { flexDirection: 'row' },
  column: { flex: 1, borderRadius: radius.s },
  pointed: { backgroundColor: `${palette.accent}22` },
}));
