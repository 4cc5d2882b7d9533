import { t } from '@lingui/core/macro';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useSaveAfterPause } from '@/components/form/use-save-after-pause';
import { attempt } from '@/components/outcomes';
import { usePhotoIntake } from '@/components/photos/use-photo-intake';
import { firstChoices, MAX_CARD_PHOTOS, MAX_WISHES_LENGTH, type CardChoices } from '@/domain/cards/card';
import { briefSource } from '@/domain/cards/sources';
import { sentences } from '@/domain/text';
import type { Id, Item } from '@/domain/types';
import { saveItem } from '@/journal/edits';
import { pickPictures } from '@/platform/photos/picker';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { Button } from '@/ui/button';
import { ChoiceChips } from '@/ui/chips';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { CardComposer } from './card-composer';
import { withPhoto } from '@/components/photos/photo-choice';

/** What she has changed on this visit. The rest follows the item, which her last visit may still be changing. */
type Edits = Partial<Pick<Item, 'makeupWishes' | 'referenceIds'>>;

/** Saves a brief on its item a moment after each change, and at once when its screen is left. */
function useSavedBrief(item: Item, edits: Edits, referenceIds: Id[]): void {
  const journal = useJournal();
  const saved = useRef(edits);
  const { soon } = useSaveAfterPause(() => {
    void attempt(saveItem(journal, { ...item, ...edits, referenceIds }, { ...item, ...saved.current }));
    saved.current = edits;
  });
  useEffect(() => {
    if (edits !== saved.current) soon();
  }, [edits, soon]);
}

export function BriefScreen({ item }: { item: Item }): ReactElement {
  const snapshot = useSnapshot();
  const intake = usePhotoIntake();
  const characters = item.ocIds.flatMap((id) => snapshot.character(id) ?? []);
  const [character, setCharacter] = useState(characters[0]);
  const [edits, setEdits] = useState<Edits>({});
  const { makeupWishes: wishes, referenceIds } = { ...item, ...edits };
  // An added photo stays on offer after it is unticked.
  const [addedIds, setAddedIds] = useState<Id[]>([]);
  const source = useMemo(
    () => briefSource(item, character, addedIds, snapshot),
    [item, character, addedIds, snapshot],
  );
  const missingIds = referenceIds.filter(
    (id) => !addedIds.includes(id) && !source.photos.some((photo) => photo.id === id),
  );
  if (missingIds.length > 0) setAddedIds([...addedIds, ...missingIds]);
  const [choices, setChoices] = useState(() => firstChoices(source));
  const photoIds = edits.referenceIds ?? (referenceIds.length > 0 ? referenceIds : choices.photoIds);
  useSavedBrief(item, edits, photoIds);

  function change({ photoIds: chosen, ...others }: Partial<CardChoices>) {
    if (chosen) setEdits({ ...edits, referenceIds: chosen });
    setChoices({ ...choices, ...others });
  }
  async function addReferences() {
    const pictures = await pickPictures('library', MAX_CARD_PHOTOS.brief);
    if (pictures === 'denied') return;
    await intake.take(pictures, (id) => {
      setAddedIds((ids) => [...ids, id]);
      setEdits((latest) => ({
        ...latest,
        referenceIds: withPhoto(latest.referenceIds ?? photoIds, id, MAX_CARD_PHOTOS.brief),
      }));
    });
  }
  function changeCharacter(id: string) {
    const other = snapshot.character(id);
    setCharacter(other);
    change({ traits: firstChoices(briefSource(item, other, addedIds, snapshot)).traits });
  }
  const isTooLong = wishes.length > MAX_WISHES_LENGTH;
  return (
    <CardComposer
      source={source}
      choices={{ ...choices, photoIds, wishes: wishes.slice(0, MAX_WISHES_LENGTH) }}
      onChange={change}
      isHeld={isTooLong || intake.waiting > 0}
    >
      {characters.length > 1 && (
        <ChoiceChips
          label={t`Character`}
          options={characters.map(({ id, name }) => ({ value: id, label: name }))}
          value={character?.id}
          onChange={changeCharacter}
        />
      )}
      <TextField
        multiline
        numberOfLines={4}
        label={t`My wishes`}
        hint={t`The mood, brows, lips and blush, and anything to avoid.`}
        error={isTooLong ? t`A card has room for ${MAX_WISHES_LENGTH} characters.` : undefined}
        value={wishes}
        onChange={(makeupWishes) => setEdits((latest) => ({ ...latest, makeupWishes }))}
      />
      <Button
        kind="dashed"
        icon={ImagePlus}
        label={t`Add reference photos`}
        busy={intake.waiting > 0}
        onPress={() => attempt(addReferences())}
      />
      {intake.refusals.length > 0 && (
        <Text role="alert" variant="small" tone="red">
          {sentences(...intake.refusals)}
        </Text>
      )}
    </CardComposer>
  );
}
