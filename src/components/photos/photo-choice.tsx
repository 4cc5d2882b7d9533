import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { Id } from '@/domain/types';
import { toggled } from '@/ui/chips';
import { Labelled } from '@/ui/labelled';
import { Row } from '@/ui/layout';
import { useShowMore } from '@/ui/long-lists';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { Photo } from './photo';
import { describePhoto } from './photo-viewer';

/** Where there is no room for it, a photo takes the place of the last one. */
export const withPhoto = (chosen: readonly Id[], id: Id, most: number): Id[] => [
  ...chosen.slice(0, most - 1),
  id,
];

interface Props {
  label: string;
  photos: readonly Pick<ComponentProps<typeof Photo>, 'id' | 'focus'>[];
  chosen: Id[];
  most: number;
  onChange: (chosen: Id[]) => void;
}

export function PhotoChoice({ label, photos, chosen, most, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [shown, more] = useShowMore(photos, 15, 30);
  return (
    <Labelled label={`${label} · ${chosen.length}/${most}`}>
      <Row wrap role="group" aria-label={label}>
        {shown.map(({ id, focus }, index) => {
          const place = chosen.indexOf(id) + 1;
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={place > 0}
              aria-label={describePhoto(label, index, photos.length)}
              style={styles.tile}
              onPress={() => onChange(place > 0 ? toggled(chosen, id) : withPhoto(chosen, id, most))}
            >
              <Photo id={id} focus={focus} />
              {place > 0 && (
                <View aria-hidden style={styles.place}>
                  <Text variant="caption" tone="onAccent">
                    {place}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
        {more}
      </Row>
    </Labelled>
  );
}

const useStyles = makeStyles((palette) => ({
  tile: { width: 64, height: 84, borderRadius: radius.s, overflow: 'hidden' },
  place: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    minWidth: 24,
    padding: space.xs,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
}));
