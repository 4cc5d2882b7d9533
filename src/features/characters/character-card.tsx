import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Portrait } from '@/components/characters/portrait';
import { openCharacter } from '@/components/links';
import { isUndelivered } from '@/domain/characters';
import { isKept } from '@/domain/items/shelves';
import type { Character, Item } from '@/domain/types';
import { Badge } from '@/ui/badge';
import { focusName } from '@/ui/focus';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function describePartCount(linked: readonly Item[]): string {
  const count = linked.filter(isKept).length;
  return count === 0 ? t`No parts yet` : plural(count, { one: '# part', other: '# parts' });
}

/** A character in the album: its portrait under an arch, as in a display cabinet. */
export function CharacterCard({
  character,
  linked,
}: {
  character: Character;
  linked: readonly Item[];
}): ReactElement {
  const styles = useStyles();
  const coming = linked.filter(isUndelivered).length;
  return (
    <Touchable
      {...focusName(character.id)}
      role="link"
      style={styles.card}
      onPress={() => openCharacter(character)}
    >
      {/* First for screen readers, and drawn under the picture. */}
      <Column gap="none">
        <Text variant="heading" numberOfLines={1} style={styles.centred}>
          {character.name}
        </Text>
        <Text variant="small" tone="muted" style={styles.centred}>
          {describePartCount(linked)}
        </Text>
      </Column>
      <View>
        <Portrait character={character} style={styles.portrait} />
        {coming > 0 && (
          <View style={styles.badge}>
            <Badge tint="blue" label={plural(coming, { other: '# on order' })} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    flexDirection: 'column-reverse',
    gap: space.s,
    padding: space.s,
    paddingBottom: space.m,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  portrait: { aspectRatio: 4 / 5, borderTopLeftRadius: radius.round, borderTopRightRadius: radius.round },
  badge: { position: 'absolute', left: space.s, right: space.s, bottom: space.s, alignItems: 'center' },
  centred: { textAlign: 'center' },
}));
