import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { copyText } from '@/components/copy-text';
import { attempt } from '@/components/outcomes';
import type { Item } from '@/domain/types';
import { share } from '@/platform/share';
import { useServices } from '@/state/services';
import { Button } from '@/ui/button';
import { ChoiceChips, optionsOf } from '@/ui/chips';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { shareText, type Occasion } from './share-text';

const OCCASION_LABELS = { show: () => t`Show and tell`, sale: () => t`For sale` };

export function ShareSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { photos } = useServices();
  const [occasion, setOccasion] = useState<Occasion>('show');
  const [edited, setEdited] = useState<Partial<Record<Occasion, string>>>({});
  const text = edited[occasion] ?? shareText(item, occasion);

  async function send() {
    const [photoId] = item.photoIds;
    const jpeg = photoId ? await photos.read(photoId) : null;
    await share(text, jpeg, () => copyText(text, t`The text is copied. Paste it into your post.`));
  }

  const buttons = (
    <>
      <Button kind="outline" label={t`Copy text`} onPress={() => attempt(copyText(text))} />
      <Button
        kind="primary"
        label={item.photoIds.length > 0 ? t`Share with photo` : t`Share`}
        onPress={() => attempt(send())}
      />
    </>
  );
  return (
    <Sheet title={t`Share`} onClose={onClose} footer={buttons}>
      <ChoiceChips
        label={t`Kind of post`}
        options={optionsOf(OCCASION_LABELS)}
        value={occasion}
        onChange={setOccasion}
      />
      <TextField
        multiline
        numberOfLines={8}
        label={t`Text`}
        hint={t`What you paid and your notes are never in it.`}
        value={text}
        onChange={(next) => setEdited({ ...edited, [occasion]: next })}
      />
    </Sheet>
  );
}
