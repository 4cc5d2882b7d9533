import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { charactersByName, characterTextOf } from '@/domain/characters';
import { newCharacter } from '@/domain/records';
import { fold } from '@/domain/text';
import type { Character, Id } from '@/domain/types';
import { saveCharacter } from '@/journal/character-edits';
import { useJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { Dot, Tick } from '@/ui/toggles';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useChoosing, type ChoosingProps } from '../form/use-choosing';
import { attempt } from '../outcomes';
import { SearchSheet } from '../search-sheet';
import { Avatar } from './portrait';

/** Chooses characters, and makes one of a name that is searched for and not found. */
export function CharacterPicker(props: ChoosingProps<Id>): ReactElement {
  const { chosen, toggle, done, close } = useChoosing(props);
  const journal = useJournal();
  const characters = charactersByName(useSelected(journal, (snapshot) => snapshot.characters));
  const isNew = (name: string) => name !== '' && !characters.some((known) => fold(known.name) === fold(name));

  async function create(name: string) {
    const character = newCharacter({ name });
    if (await attempt(saveCharacter(journal, character))) toggle(character.id);
  }

  const Mark = props.isSingle ? Dot : Tick;
  const row = (character: Character) => (
    <Touchable
      role={props.isSingle ? 'radio' : 'checkbox'}
      aria-checked={chosen.includes(character.id)}
      style={styles.row}
      onPress={() => toggle(character.id)}
    >
      <Mark checked={chosen.includes(character.id)} />
      <Avatar character={character} size={48} />
      <Text variant="strong" numberOfLines={2} style={styles.name}>
        {character.name}
      </Text>
    </Touchable>
  );

  return (
    <SearchSheet
      title={props.isSingle ? t`Link a character` : t`Link characters`}
      entries={characters}
      textOf={characterTextOf}
      row={row}
      isChoice={props.isSingle}
      empty={t`No characters yet. Type a name to create one.`}
      footer={(name) => (
        <>
          {isNew(name) && <Button icon={Plus} label={t`Create “${name}”`} onPress={() => create(name)} />}
          <Button kind="primary" label={t`Done`} onPress={done} />
        </>
      )}
      onClose={close}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: 6 },
  name: { flex: 1 },
});
