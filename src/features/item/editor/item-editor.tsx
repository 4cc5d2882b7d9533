import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CharacterLinksField } from '@/components/characters/character-links-field';
import { EditorScreen } from '@/components/form/editor-screen';
import { FormField } from '@/components/form/form-field';
import { TagsField } from '@/components/form/tags-field';
import { NotFound } from '@/components/notice';
import { dayOf } from '@/domain/days';
import { duplicateOf } from '@/domain/duplicate';
import { ITEM_FIELDS } from '@/domain/fields';
import { KINDS } from '@/domain/kinds';
import { newItem, newWish } from '@/domain/records';
import { CATEGORIES, type Category, type Item } from '@/domain/types';
import { saveItem } from '@/journal/edits';
import { useJournal } from '@/state/services';

import { showToast } from '@/ui/toast';
import { backToItem } from '../route-item';
import { Modules } from './modules';
import { MoreFields } from './more-fields';

interface Props {
  title: string;
  address: string;
  initial: Item;
  onSave: (item: Item, base: Item) => Promise<unknown>;
  onSaved: () => void;
  onAnother?: (saved: Item) => void;
}

function ItemEditor(props: Props): ReactElement {
  return (
    <EditorScreen {...props} shape={KINDS.items}>
      <FormField name="photoIds" field={ITEM_FIELDS.photoIds} />
      <FormField name="name" field={ITEM_FIELDS.name} autoFocus={props.initial.name === ''} />
      <FormField name="category" field={ITEM_FIELDS.category} />
      <MoreFields>
        <TagsField />
        <FormField name="notes" field={ITEM_FIELDS.notes} />
        <CharacterLinksField />
      </MoreFields>
      <Modules />
    </EditorScreen>
  );
}

// No category is chosen for the collector: the empty one fails validation until they pick.
const blankItem = (category: string | undefined, isWish: boolean) =>
  newItem({
    category: CATEGORIES.find((known) => known === category) ?? ('' as Category),
    wish: isWish ? newWish() : null,
  });

export function NewItemScreen(): ReactElement {
  const { category, wish, copy } = useLocalSearchParams<{
    category?: string;
    wish?: string;
    copy?: string;
  }>();
  const journal = useJournal();
  const [initial, setInitial] = useState(() => {
    const original = journal.snapshot.item(copy ?? '');
    return original ? duplicateOf(original, dayOf(journal.now())) : blankItem(category, Boolean(wish));
  });
  const [query] = useState(
    () =>
      new URLSearchParams({ ...(category && { category }), ...(wish && { wish }), ...(copy && { copy }) }),
  );
  return (
    <ItemEditor
      key={initial.id}
      title={initial.wish ? t`New wish` : t`New item`}
      address={`/item/new?${query}`}
      initial={initial}
      onSave={(item) => saveItem(journal, item)}
      onSaved={() => router.replace(`/item/${initial.id}`)}
      onAnother={({ name, ...saved }) => {
        showToast({ message: t`“${name}” saved` });
        setInitial(blankItem(saved.category, saved.wish !== null));
      }}
    />
  );
}

/** It does not follow the journal: redrawing the form after its own save would only delay leaving it. */
export function EditItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const journal = useJournal();
  const [item] = useState(() => journal.snapshot.item(id));
  if (!item) return <NotFound />;
  return (
    <ItemEditor
      title={t`Edit item`}
      address={`/item/${id}/edit`}
      initial={item}
      onSave={(edited, base) => saveItem(journal, edited, base)}
      onSaved={() => backToItem(item)}
    />
  );
}
