import { t } from '@lingui/core/macro';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { attempt } from '@/components/outcomes';
import { usePhotoIntake } from '@/components/photos/use-photo-intake';
import { firstChoices, MOST_PHOTOS, MOST_WISHES_LENGTH, type CardChoices } from '@/domain/cards/card';
import { briefSource } from '@/domain/cards/sources';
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

const PAUSE_MS = 400;

/** Saves a brief on its item a moment after each change, and at once when its screen is left. */
function useSavedBrief(item: Item, typed: string | undefined, photoIds: Id[]): void {
  const journal = useJournal();
  const brief = useMemo(() => ({ typed, photoIds }), [typed, photoIds]);
  const saved = useRef(brief);
  const save = useEffectEvent(() => {
    if (saved.current === brief) return;
    const withWishes = (makeupWishes = item.makeupWishes) => ({ ...item, makeupWishes });
    void attempt(
      saveItem(journal, { ...withWishes(typed), referenceIds: photoIds }, withWishes(saved.current.typed)),
    );
    saved.current = brief;
  });
  useEffect(() => {
    const timer = setTimeout(() => save(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [brief]);
  useEffect(() => () => save(), []);
}

export function BriefScreen({ item }: { item: Item }): ReactElement {
  const snapshot = useSnapshot();
  const intake = usePhotoIntake();
  const characters = item.ocIds.flatMap((id) => snapshot.character(id) ?? []);
  const [character, setCharacter] = useState(characters[0]);
  const [addedIds, setAddedIds] = useState(() => {
    const { photos } = briefSource(item, character, [], snapshot);
    return item.referenceIds.filter((id) => !photos.some((photo) => photo.id === id));
  });
  const source = useMemo(
    () => briefSource(item, character, addedIds, snapshot),
    [item, character, addedIds, snapshot],
  );
  const [choices, setChoices] = useState<CardChoices>(() => ({
    ...firstChoices(source),
    ...(item.referenceIds.length > 0 && { photoIds: item.referenceIds }),
  }));
  const change = (changed: Partial<CardChoices>) => setChoices({ ...choices, ...changed });
  // Until she types, the wishes follow the item: those of her last visit may still be on their way to it.
  const [typed, setTyped] = useState<string>();
  const wishes = typed ?? item.makeupWishes;
  useSavedBrief(item, typed, choices.photoIds);

  async function addReferences() {
    const pictures = await pickPictures('library', MOST_PHOTOS.brief);
    if (pictures === 'denied') return;
    await intake.take(pictures, (id) => {
      setAddedIds((ids) => [...ids, id]);
      setChoices((latest) => ({ ...latest, photoIds: withPhoto(latest.photoIds, id, MOST_PHOTOS.brief) }));
    });
  }
  function changeCharacter(id: string) {
    const other = snapshot.character(id);
    setCharacter(other);
    change({ traits: firstChoices(briefSource(item, other, addedIds, snapshot)).traits });
  }
  const isTooLong = wishes.length > MOST_WISHES_LENGTH;
  return (
    <CardComposer
      source={source}
      choices={{ ...choices, wishes: wishes.slice(0, MOST_WISHES_LENGTH) }}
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
        error={isTooLong ? t`A card has room for ${MOST_WISHES_LENGTH} characters.` : undefined}
        value={wishes}
        onChange={setTyped}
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
          {intake.refusals.join(' ')}
        </Text>
      )}
    </CardComposer>
  );
}
