import { useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PORTRAIT } from '@/components/photos/cover';
import { Photo } from '@/components/photos/photo';
import { focusOf } from '@/domain/focus';
import type { Entry, Id } from '@/domain/types';
import { radius, space } from '@/ui/tokens';

const [TALLEST, WIDEST] = [9 / 16, 3];

const MAX_HEIGHT = 540;

/** Whether the column is so wide that an upright photo could not fill it and still be seen whole. */
export const useIsRoomy = (): boolean => useWindowDimensions().width >= 520;

/** A photo never changes, so a row that is scrolled back to has its height at once. */
const shapes = new Map<Id, number>();

interface Props {
  entry: Entry;
  photoIds: readonly Id[];
  /** Drawn over each photo. */
  over?: (id: Id) => ReactNode;
}

/** Photos side by side at one height, each in its own shape. Only an extreme one is cropped. */
export function PhotoRow({ entry, photoIds, over }: Props): ReactElement {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const isRoomy = useIsRoomy();
  const drawn = new Map(photoIds.map((id) => [id, shapes.get(id)]));
  const shapeOf = (id: Id) => drawn.get(id) ?? PORTRAIT;
  function learn(id: Id, aspect: number) {
    const shape = Math.min(WIDEST, Math.max(TALLEST, aspect));
    if (!(Math.abs(shape - shapeOf(id)) > 0.01)) return;
    shapes.set(id, shape);
    redraw();
  }
  const width = photoIds.reduce((sum, id) => sum + shapeOf(id), 0);
  return (
    <View style={[styles.row, isRoomy && { maxWidth: width * MAX_HEIGHT }]}>
      {photoIds.map((id) => (
        <View key={id} style={[styles.photo, { flex: shapeOf(id) / width, aspectRatio: shapeOf(id) }]}>
          <Photo
            id={id}
            size={photoIds.length > 2 ? 'thumbnail' : 'full'}
            focus={focusOf(entry.focuses, id)}
            onAspect={(aspect) => learn(id, aspect)}
          />
          {over?.(id)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs, width: '100%' },
  photo: { borderRadius: radius.m, overflow: 'hidden' },
});
