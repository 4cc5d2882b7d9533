import { t } from '@lingui/core/macro';
import type { EChartsOption } from 'echarts';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spendByCategory, type Slice, type SliceName } from '@/domain/finance/spending';
import { sumOf } from '@/domain/money/amounts';
import type { Item } from '@/domain/types';
import { deviceLocale } from '@/platform/region';
import { useMoney } from '@/state/money';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { usePalette } from '@/ui/theme';
import { radius, space, TARGET, type Palette } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { SLICE_LABELS } from '../labels';
import { openList } from '../links';
import { Chart } from './chart';

const SIZE = 180;

/** A category keeps its colour whatever its rank. Each has a contrast of 3 or more on a card. */
const COLOURS: Record<SliceName, Record<Palette['scheme'], string>> = {
  doll: { light: '#6B2242', dark: '#FAD3E1' },
  head: { light: '#A63D62', dark: '#F09AB8' },
  body: { light: '#4F78AD', dark: '#8FB8E8' },
  eyeball: { light: '#2A8C99', dark: '#72CFD8' },
  wig: { light: '#7B5BB5', dark: '#BDA4F0' },
  clothes: { light: '#BD8420', dark: '#F0C470' },
  shoes: { light: '#7A5544', dark: '#B8957F' },
  accessory: { light: '#6F7785', dark: '#AEB6C4' },
  dollhouse: { light: '#54914F', dark: '#98D293' },
  diy_kit: { light: '#D2603F', dark: '#F58F6F' },
  other: { light: '#8A8578', dark: '#8F8A80' },
};

const percent = new Intl.NumberFormat(deviceLocale, { style: 'percent' });
const formatPart = (part: number) => (part < 0.005 ? `<${percent.format(0.01)}` : percent.format(part));

const optionOf = (slices: readonly Slice[], palette: Palette): EChartsOption => ({
  series: {
    type: 'pie',
    radius: ['44%', '96%'],
    label: { show: false },
    emphasis: { scaleSize: 3 },
    itemStyle: { borderColor: palette.card, borderWidth: 2, borderRadius: 4 },
    data: slices.map(({ category, amount }) => ({
      value: amount,
      itemStyle: { color: COLOURS[category][palette.scheme] },
    })),
  },
});

export function CategoryCard({ items }: { items: readonly Item[] }): ReactElement | null {
  const palette = usePalette();
  const money = useMoney();
  const slices = useMemo(() => spendByCategory(items), [items]);
  const option = useMemo(() => optionOf(slices, palette), [slices, palette]);
  if (slices.length === 0) return null;
  const total = sumOf(slices, ({ amount }) => amount);
  const open = (index: number) => openList('category', slices[index]!.category);
  return (
    <Card title={t`By category`}>
      <Row wrap gap="l" style={styles.body}>
        <Chart option={option} width={SIZE} height={SIZE} onPick={open} />
        <Column gap="none" style={styles.legend}>
          {slices.map(({ category, amount }, index) => (
            <Touchable key={category} role="link" style={styles.entry} onPress={() => open(index)}>
              <View style={[styles.dot, { backgroundColor: COLOURS[category][palette.scheme] }]} />
              <Text style={styles.name}>{SLICE_LABELS[category]()}</Text>
              <Text variant="label">{money(amount)}</Text>
              <Text variant="small" tone="muted" style={styles.part}>
                {formatPart(amount / total)}
              </Text>
            </Touchable>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', rowGap: space.s },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 250 },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.s,
    minHeight: TARGET,
    borderRadius: radius.s,
  },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(88) },
  part: { minWidth: textWidth(32), textAlign: 'right' },
});
