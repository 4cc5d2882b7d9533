import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Item } from '@/domain/types';
import { useSnapshot } from '@/state/snapshot';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { openCharacter } from '../links';
import { Avatar } from './portrait';

/** The characters that an item is a part of, or that an entry is about. */
export function CharacterLinks({ item }: { item: Pick<Item, 'ocIds'> }): ReactElement | null {
  const styles = useStyles();
  const snapshot = useSnapshot();
  const characters = item.ocIds.flatMap((id) => snapshot.character(id) ?? []);
  if (characters.length === 0) return null;
  return (
    <Row wrap role="group" aria-label={t`Characters`}>
      {characters.map((character) => (
        <Touchable
          key={character.id}
          role="link"
          style={styles.link}
          onPress={() => openCharacter(character)}
        >
          <Avatar character={character} size={TARGET - space.s} />
          <Text variant="label" tone="accent" numberOfLines={1} style={styles.name}>
            {character.name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.l,
    borderRadius: radius.round,
    backgroundColor: palette.tints.accent.ground,
  },
  name: { flexShrink: 1 },
}));
