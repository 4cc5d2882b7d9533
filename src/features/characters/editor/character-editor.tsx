import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EditorScreen } from '@/components/form/editor-screen';
import { FormField } from '@/components/form/form-field';
import { linkedTo } from '@/domain/characters';
import { CHARACTER_FIELDS } from '@/domain/fields';
import { KINDS } from '@/domain/kinds';
import { newCharacter } from '@/domain/records';
import { links } from '@/domain/schema/field-kinds';
import { defineShape } from '@/domain/schema/shape';
import type { Character, Id } from '@/domain/types';
import { saveCharacter } from '@/journal/character-edits';
import { useJournal } from '@/state/services';
import { RouteCharacter } from '../route-character';
import { PartsField } from './parts-field';
import { TraitsField } from './traits-field';

type Values = Character & { itemIds: Id[] };

const WITH_ITEMS = defineShape<Values>({
  table: KINDS.characters.table,
  titleOf: KINDS.characters.titleOf,
  fields: { ...CHARACTER_FIELDS, itemIds: links(() => t`Linked items`, 'items') },
});

interface Props {
  title: string;
  address: string;
  character: Character;
  onSaved: () => void;
}

function CharacterEditor({ character, ...props }: Props): ReactElement {
  const journal = useJournal();
  const [before] = useState(() => linkedTo(character.id, journal.snapshot.items).map((item) => item.id));
  return (
    <EditorScreen
      {...props}
      shape={WITH_ITEMS}
      initial={{ ...character, itemIds: before }}
      onSave={({ itemIds, ...edited }, base) =>
        saveCharacter(journal, edited, { before, after: itemIds }, base)
      }
    >
      <FormField name="photoIds" field={CHARACTER_FIELDS.photoIds} />
      <FormField name="name" field={CHARACTER_FIELDS.name} autoFocus={character.name === ''} />
      <FormField name="profile" field={CHARACTER_FIELDS.profile} placeholder={t`Who are they?`} />
      <TraitsField />
      <PartsField characterId={character.id} />
    </EditorScreen>
  );
}

export function NewCharacterScreen(): ReactElement {
  const [character] = useState(() => newCharacter());
  return (
    <CharacterEditor
      title={t`New character`}
      address="/character/new"
      character={character}
      onSaved={() => router.replace(`/character/${character.id}`)}
    />
  );
}

export function EditCharacterScreen(): ReactElement {
  return (
    <RouteCharacter>
      {(character) => (
        <CharacterEditor
          title={t`Edit character`}
          address={`/character/${character.id}/edit`}
          character={character}
          onSaved={() => router.dismissTo(`/character/${character.id}`)}
        />
      )}
    </RouteCharacter>
  );
}
