import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CharacterLinksField } from '@/components/characters/character-links-field';
import { EditorScreen } from '@/components/form/editor-screen';
import { FoldedFields } from '@/components/form/folded-fields';
import { FormField } from '@/components/form/form-field';
import { TagsField } from '@/components/form/tags-field';
import { NotFound } from '@/components/notice';
import { dayOf } from '@/domain/days';
import { ITEM_FIELDS } from '@/domain/fields';
import { duplicateOf } from '@/domain/items/duplicate';
import { KINDS } from '@/domain/kinds';
import { newItem, newWish } from '@/domain/records';
import { CATEGORIES, type Category, type Item } from '@/domain/types';
import { saveItem } from '@/journal/edits';
import type { Journal } from '@/journal/journal';
import { useJournal } from '@/state/services';
import { showToast } from '@/ui/toast';
import { backToItem } from '../route-item';
import { LastUsedChips } from './last-used-chips';
import { Modules } from './modules';

interface Props {
  title: string;
  address: string;
  initial: Item;
  isNew?: boolean;
  onSave: (item: Item, base: Item) => Promise<unknown>;
  onSaved: () => void;
  onAnother?: (saved: Item) => void;
}

function MoreFields(): ReactElement {
  const isFilled = useWatch({
    compute: ({ tags, notes, ocIds }: Item) => tags.length + notes.length + ocIds.length > 0,
  });
  return (
    <FoldedFields label={t`Tags, notes and characters`} isFilled={isFilled}>
      <TagsField />
      <FormField name="notes" field={ITEM_FIELDS.notes} />
      <CharacterLinksField />
    </FoldedFields>
  );
}

function ItemEditor({ isNew, ...props }: Props): ReactElement {
  return (
    <EditorScreen {...props} shape={KINDS.items}>
      <FormField name="photoIds" field={ITEM_FIELDS.photoIds} />
      <FormField name="name" field={ITEM_FIELDS.name} autoFocus={props.initial.name === ''} />
      <FormField name="category" field={ITEM_FIELDS.category} />
      {isNew && <LastUsedChips />}
      <MoreFields />
      <Modules />
    </EditorScreen>
  );
}

type Start = { category?: string; wish?: string; copy?: string };

// No category is chosen for the collector: the empty one fails validation until they pick.
const blankItem = ({ category, wish }: Start) =>
  newItem({
    category: CATEGORIES.find((known) => known === category) ?? ('' as Category),
    wish: wish ? newWish() : null,
  });

/** The item that the editor begins with, and the address that begins with the same. */
function opening(journal: Journal, { category, wish, copy }: Start) {
  const original = journal.snapshot.item(copy ?? '');
  const query = new URLSearchParams({
    ...(category && { category }),
    ...(wish && { wish }),
    ...(copy && { copy }),
  });
  return {
    initial: original ? duplicateOf(original, dayOf(journal.now())) : blankItem({ category, wish }),
    address: `/item/new?${query}`,
  };
}

export function NewItemScreen(): ReactElement {
  const start = useLocalSearchParams<Start>();
  const journal = useJournal();
  const [{ initial, address }, setOpening] = useState(() => opening(journal, start));

  function beginAnother({ name, category, wish }: Item) {
    showToast({ message: t`“${name}” saved` });
    const next = { category, wish: wish ? 'yes' : undefined, copy: undefined };
    router.setParams(next);
    setOpening(opening(journal, next));
  }

  return (
    <ItemEditor
      key={initial.id}
      isNew
      title={initial.wish ? t`New wish` : t`New item`}
      address={address}
      initial={initial}
      onSave={(item) => saveItem(journal, item)}
      onSaved={() => router.replace(`/item/${initial.id}`)}
      onAnother={beginAnother}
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
