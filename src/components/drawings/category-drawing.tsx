import type { ReactElement } from 'react';
import { View } from 'react-native';
import { memoizeByKey } from '@/domain/memoize';
import type { Category } from '@/domain/types';
import { Picture } from '@/ui/picture';
import { usePalette } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { GROUNDS, lookOf, nth, variantOf } from './looks';
import { drawingSvg, svgAddress } from './shapes';

const addressOf = memoizeByKey((name) => {
  const [category, variant] = name.split(' ');
  return svgAddress(drawingSvg(category as Category, lookOf(Number(variant))));
});

/** Stands in for a photo, and fills its parent. The same `seed` always gives the same colours. */
export function CategoryDrawing({ category, seed }: { category: Category; seed: string }): ReactElement {
  const variant = variantOf(seed);
  const ground = nth(GROUNDS[usePalette().scheme], variant);
  return <Picture uri={addressOf(`${category} ${variant}`)} fit="contain" ground={ground} />;
}

/** The picture of an empty tab. */
export function Cameo(drawing: { category: Category; seed: string }): ReactElement {
  return (
    <View style={{ width: 144, height: 176, borderRadius: radius.round, overflow: 'hidden' }}>
      <CategoryDrawing {...drawing} />
    </View>
  );
}
