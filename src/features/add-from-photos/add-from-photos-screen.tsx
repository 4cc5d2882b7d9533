import { plural, t } from '@lingui/core/macro';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { attempt } from '@/components/outcomes';
import { usePhotoIntake } from '@/components/photos/use-photo-intake';
import { ITEM_FIELDS } from '@/domain/fields';
import { CATEGORY_LABELS } from '@/domain/labels';
import { newItem } from '@/domain/records';
import type { Category, Item } from '@/domain/types';
import { DRAFTS, dropDraft, keepDraft } from '@/journal/drafts';
import { saveItem } from '@/journal/edits';
import { acceptDroppedPictures, pickPictures, recoverPictures } from '@/platform/photos/picker';
import type { PickedPicture } from '@/platform/photos/store';
import { useJournal } from '@/state/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ChoiceChips, optionsOf } from '@/ui/chips';
import { Labelled } from '@/ui/labelled';
import { Column } from '@/ui/layout';
import { BackButton, goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { NamingStep } from './naming-step';

const ADDRESS = '/add-from-photos';

/** Each photo is saved as an item at once, so that stopping halfway loses none. */
export function AddFromPhotosScreen(): ReactElement {
  const journal = useJournal();
  const intake = usePhotoIntake();
  const view = useRef<View>(null);
  const [draft] = useState(
    () => journal.snapshot.device(DRAFTS)[ADDRESS] as Pick<Item, 'category'> | undefined,
  );
  const [category, setCategory] = useState<Category>(draft?.category ?? 'head');
  const [items, setItems] = useState<Item[]>([]);
  const [step, setStep] = useState(0);
  const count = items.length + intake.waiting;
  const number = step + 1;

  const take = (pictures: PickedPicture[]) =>
    intake.take(pictures, async (photoId) => {
      const item = newItem({ name: t`Not named yet`, category, photoIds: [photoId] });
      await saveItem(journal, item);
      setItems((earlier) => [...earlier, item]);
    });
  const takeUnasked = useEffectEvent(take);
  useEffect(() => acceptDroppedPictures(view.current, takeUnasked), []);
  useEffect(() => {
    if (draft) void attempt(dropDraft(journal, ADDRESS).then(recoverPictures).then(takeUnasked));
  }, [journal, draft]);

  async function choose() {
    // Android may end the app while the picker is open. The draft brings this screen back.
    await keepDraft(journal, ADDRESS, { category }, []);
    const pictures = await pickPictures('library', 0).finally(() => dropDraft(journal, ADDRESS));
    if (pictures !== 'denied') await take(pictures);
  }

  function next() {
    if (number < count) return setStep(number);
    showToast({ message: plural(count, { one: '# item added', other: '# items added' }) });
    goBack();
  }

  const item = items[step];
  const categoryLabel = ITEM_FIELDS.category.label();
  return (
    <Screen
      title={t`Add from photos`}
      subtitle={item && t`Item ${number} of ${count}`}
      leading={<BackButton />}
    >
      <View ref={view}>
        <Column gap="l">
          {intake.refusals.length > 0 && <Banner tint="red" title={intake.refusals.join(' ')} />}
          {item && <NamingStep key={item.id} item={item} isLast={number === count} onDone={next} />}
          {!item && intake.waiting > 0 && <Text tone="muted">{t`Adding your photos…`}</Text>}
          {!item && intake.waiting === 0 && (
            <>
              <Text>{t`Each photo becomes an item. Then you name them, one after the other.`}</Text>
              <Labelled label={categoryLabel} hint={t`You can change it for each one.`}>
                <ChoiceChips
                  label={categoryLabel}
                  options={optionsOf(CATEGORY_LABELS)}
                  value={category}
                  onChange={setCategory}
                />
              </Labelled>
              <Button
                kind="primary"
                icon={Images}
                label={t`Choose photos`}
                onPress={() => attempt(choose())}
              />
            </>
          )}
        </Column>
      </View>
    </Screen>
  );
}
