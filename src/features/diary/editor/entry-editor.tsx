import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EditorScreen } from '@/components/form/editor-screen';
import { newEntryAddress, type EntryStart } from '@/components/links';
import { announceUndo } from '@/components/outcomes';
import { wornBy } from '@/domain/diary/looks';
import { KINDS } from '@/domain/kinds';
import { newEntry } from '@/domain/records';
import type { Shape } from '@/domain/schema/shape';
import type { Day, Entry } from '@/domain/types';
import { saveRecord } from '@/journal/edits';
import type { Snapshot } from '@/journal/snapshot';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { RouteEntry } from '../route-entry';
import { EntryFields } from './entry-fields';

// Only the form asks for this: a merge may leave an entry empty, and it is still hers.
const WITH_CONTENT: Shape<Entry> = {
  ...KINDS.entries,
  rules: [
    {
      path: 'text',
      message: () => t`Add a photo or a few words`,
      isBrokenBy: ({ kind, text, photoIds }) => kind === 'note' && !text.trim() && photoIds.length === 0,
    },
  ],
};

interface Props {
  title: string;
  address: string;
  entry: Entry;
  isNew: boolean;
  onSaved: () => void;
}

function EntryEditor({ entry, isNew, ...props }: Props): ReactElement {
  const journal = useJournal();
  async function save(edited: Entry, base: Entry) {
    const undo = await saveRecord(
      journal,
      'entries',
      edited.kind === 'care' ? edited : { ...edited, care: [] },
      base,
    );
    // Undoing a new entry would take its words and photos for good, where deleting it keeps them for a while.
    if (!isNew) announceUndo(t`Entry saved`, undo);
  }
  return (
    <EditorScreen {...props} shape={WITH_CONTENT} initial={entry} onSave={save}>
      <EntryFields isNew={isNew} />
    </EditorScreen>
  );
}

function startOf({ items = '', character = '', kind }: EntryStart, snapshot: Snapshot, day: Day): Entry {
  const ocIds = snapshot.character(character) ? [character] : [];
  if (kind === 'look' && ocIds.length > 0)
    return newEntry({ day, kind, ocIds, itemIds: wornBy(character, snapshot).map(({ id }) => id) });
  return newEntry({ day, ocIds, itemIds: items.split(',').filter((id) => snapshot.item(id)) });
}

export function NewEntryScreen(): ReactElement {
  const { items, character, kind } = useLocalSearchParams<EntryStart>();
  const { snapshot } = useJournal();
  const today = useToday();
  const [entry] = useState(() => startOf({ items, character, kind }, snapshot, today));
  const name = entry.kind === 'look' && snapshot.character(entry.ocIds[0]!)?.name;
  return (
    <EntryEditor
      isNew
      title={name ? t`New look for ${name}` : t`New entry`}
      address={newEntryAddress({ items, character, kind })}
      entry={entry}
      // An entry may belong far down the timeline, so it is shown. A look shows on its character.
      onSaved={() =>
        name ? router.dismissTo(`/character/${character}`) : router.replace(`/entry/${entry.id}`)
      }
    />
  );
}

export function EditEntryScreen(): ReactElement {
  return (
    <RouteEntry>
      {(entry) => (
        <EntryEditor
          isNew={false}
          title={entry.kind === 'look' ? t`Edit look` : t`Edit entry`}
          address={`/entry/${entry.id}/edit`}
          entry={entry}
          onSaved={() => router.dismissTo(`/entry/${entry.id}`)}
        />
      )}
    </RouteEntry>
  );
}
