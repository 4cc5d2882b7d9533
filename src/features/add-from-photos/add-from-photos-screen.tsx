import { plural, t } from '@lingui/core/macro';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { attempt } from '@/components/outcomes';
import { ITEM_FIELDS } from '@/domain/fields';
import { CATEGORY_LABELS } from '@/domain/labels';
import { sentences } from '@/domain/text';
import { acceptDroppedPictures } from '@/platform/photos/picker';
import { useJournal } from '@/state/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { optionsOf } from '@/ui/chips';
import { ChoiceField } from '@/ui/choice-field';
import { Column } from '@/ui/layout';
import { BackButton, goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { NamingStep } from './naming-step';
import { useBatch } from './use-batch';

export function AddFromPhotosScreen(): ReactElement {
  const journal = useJournal();
  const batch = useBatch();
  const { itemIds, step, waiting, missed, refusals } = batch;
  const view = useRef<View>(null);
  const count = itemIds.length + waiting;
  const number = step + 1;

  const takeDropped = useEffectEvent(batch.take);
  useEffect(() => acceptDroppedPictures(view.current, takeDropped), []);

  function next() {
    if (number < count) return batch.change({ step: number });
    showToast({ message: plural(count, { one: '# item added', other: '# items added' }) });
    goBack();
  }

  const item = journal.snapshot.item(itemIds[step] ?? '');

  return (
    <Screen
      title={t`Add from photos`}
      subtitle={item && t`Item ${number} of ${count}`}
      leading={<BackButton />}
    >
      <View ref={view}>
        <Column gap="l">
          {refusals.length > 0 && <Banner tint="red" title={sentences(...refusals)} />}
          {missed > 0 && (
            <Banner
              tint="amber"
              title={plural(missed, {
                one: 'The app was closed before the last photo was added. Add it again afterwards.',
                other: 'The app was closed before the last # photos were added. Add them again afterwards.',
              })}
            />
          )}
          {item && <NamingStep key={item.id} item={item} isLast={number === count} onDone={next} />}
          {!item && waiting > 0 && <Text tone="muted">{t`Adding your photos…`}</Text>}
          {!item && waiting === 0 && (
            <>
              <Text>{t`Each photo becomes an item. Then you name them, one after the other.`}</Text>
              <ChoiceField
                label={ITEM_FIELDS.category.label()}
                hint={t`You can change it for each one.`}
                options={optionsOf(CATEGORY_LABELS)}
                value={batch.category}
                onChange={(category) => batch.change({ category })}
              />
              <Button
                kind="primary"
                icon={Images}
                label={t`Choose photos`}
                onPress={() => attempt(batch.choose())}
              />
            </>
          )}
        </Column>
      </View>
    </Screen>
  );
}
