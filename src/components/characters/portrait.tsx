import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { faceOf, linkedTo } from '@/domain/characters';
import type { Character } from '@/domain/types';
import { useJournal } from '@/state/services';
import { radius } from '@/ui/tokens';
import { Cover } from '../photos/cover';

export function Portrait({
  character,
  style,
}: {
  character: Character;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { items } = useJournal().snapshot;
  const face = faceOf(character, linkedTo(character.id, items));
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <Cover of={face} />
    </View>
  );
}

export function Avatar({ character, size }: { character: Character; size: number }): ReactElement {
  return <Portrait character={character} style={{ width: size, height: size, borderRadius: radius.round }} />;
}
