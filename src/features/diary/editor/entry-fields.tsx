import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { CharacterLinksField } from '@/components/characters/character-links-field';
import { PartPicker } from '@/components/characters/part-picker';
import { FormField } from '@/components/form/form-field';
import { LinksField } from '@/components/form/links-field';
import { PhotoField } from '@/components/photos/photo-field';
import { dayInCameraTime } from '@/domain/diary/entries';
import { itemsIn, latestLook } from '@/domain/diary/looks';
import { ENTRY_FIELDS } from '@/domain/fields';
import { CARE_LABELS, ENTRY_KIND_LABELS } from '@/domain/labels';
import { sentences } from '@/domain/text';
import type { Day, Entry } from '@/domain/types';
import { logged } from '@/platform/log';
import type { PickedPicture } from '@/platform/photos/store';
import { timeTaken } from '@/platform/photos/time-taken';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { MultipleChips, optionsOf } from '@/ui/chips';
import { Labelled } from '@/ui/labelled';
import { WardrobeField } from './wardrobe-field';

const NOTE_OR_CARE = {
  ...ENTRY_FIELDS.kind,
  options: { note: ENTRY_KIND_LABELS.note, care: ENTRY_KIND_LABELS.care },
};

function CareField(): ReactElement {
  const { value, onChange } = useController<Entry, 'care'>({ name: 'care' }).field;
  const label = ENTRY_FIELDS.care.label();
  return (
    <Labelled label={label}>
      <MultipleChips label={label} options={optionsOf(CARE_LABELS)} values={value} onChange={onChange} />
    </Labelled>
  );
}

/** The first photo that knows its day gives it to a new entry, unless she has chosen one. */
function useDayFromPhoto(isNew: boolean): [Day | null, (picture: PickedPicture) => Promise<void>] {
  const { getValues, setValue } = useFormContext<Entry>();
  const today = useToday();
  const isOpen = useRef(isNew);
  const [suggested, setSuggested] = useState<Day | null>(null);
  async function suggest(picture: PickedPicture) {
    if (!isOpen.current) return;
    const day = dayInCameraTime((await timeTaken(picture).catch(logged('photo date'))) ?? '');
    if (!day || day > today || getValues('day') !== today) return;
    isOpen.current = false;
    setValue('day', day, { shouldDirty: true });
    setSuggested(day);
  }
  return [suggested, suggest];
}

export function EntryFields({ isNew }: { isNew: boolean }): ReactElement {
  const { snapshot } = useJournal();
  const [id, kind, day, ocIds] = useWatch<Entry, ['id', 'kind', 'day', 'ocIds']>({
    name: ['id', 'kind', 'day', 'ocIds'],
  });
  const [suggested, suggest] = useDayFromPhoto(isNew);
  const wearerId = ocIds[0] ?? '';
  // Its character was deleted. The field stays once it is filled, so that she can change her mind.
  const [lacksWearer] = useState(kind === 'look' && !snapshot.character(wearerId));
  const latest = kind === 'look' ? latestLook(wearerId, snapshot.entries) : undefined;
  const hints = [
    day === suggested && t`The day on which the photo was taken.`,
    latest &&
      latest.id !== id &&
      day < latest.day &&
      t`There is a later look, so this is one of the past looks.`,
  ];
  const { photoIds } = ENTRY_FIELDS;
  return (
    <>
      <PhotoField name="photoIds" label={photoIds.label()} most={photoIds.most!} onAdded={suggest} />
      {lacksWearer && <CharacterLinksField isSingle />}
      {kind === 'look' && <WardrobeField characterId={wearerId} />}
      <FormField name="text" field={ENTRY_FIELDS.text} placeholder={t`What would you like to remember?`} />
      <FormField name="day" field={ENTRY_FIELDS.day} hint={sentences(...hints) || undefined} />
      {kind !== 'look' && (
        <>
          <FormField name="kind" field={NOTE_OR_CARE} />
          {kind === 'care' && <CareField />}
          <CharacterLinksField />
          <LinksField
            name="itemIds"
            label={ENTRY_FIELDS.itemIds.label()}
            action={t`Link items`}
            recordsOf={(itemIds) => itemsIn({ itemIds }, snapshot)}
            Picker={PartPicker}
          />
        </>
      )}
    </>
  );
}
