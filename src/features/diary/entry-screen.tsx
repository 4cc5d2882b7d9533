import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardRow } from '@/components/card-row';
import { CharacterLinks } from '@/components/characters/character-links';
import { ItemRow } from '@/components/item-row';
import { offerUndo } from '@/components/outcomes';
import { describePhoto, PhotoViewer } from '@/components/photos/photo-viewer';
import { itemsIn } from '@/domain/diary/looks';
import { describeKind } from '@/domain/diary/words';
import { CATEGORY_LABELS } from '@/domain/labels';
import type { Entry, Id } from '@/domain/types';
import { deleteRecords } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { BackButton, goBack, Screen } from '@/ui/screen';
import { Text, textSize } from '@/ui/text';
import { radius } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatLongDay } from './dates';
import { PhotoRow } from './photo-row';
import { RouteEntry } from './route-entry';
import { wearingAgain } from './wear-again';

/** In pairs, and the last three together, so that none is left over. */
const inRows = (ids: Id[]): Id[][] => (ids.length <= 3 ? [ids] : [ids.slice(0, 2), ...inRows(ids.slice(2))]);

function EntryPage({ entry }: { entry: Entry }): ReactElement {
  const journal = useJournal();
  const { id, photoIds, text, kind } = entry;
  const title = formatLongDay(entry.day);
  const [zoomed, setZoomed] = useState<number | null>(null);
  const items = itemsIn(entry, journal.snapshot);
  const wearAgain = wearingAgain(journal, entry);
  const zoomButton = (photoId: Id) => (
    <Touchable
      aria-label={describePhoto(title, photoIds.indexOf(photoId), photoIds.length)}
      style={[StyleSheet.absoluteFill, styles.zoom]}
      onPress={() => setZoomed(photoIds.indexOf(photoId))}
    />
  );
  const row = (ids: Id[]) => <PhotoRow key={ids[0]} entry={entry} photoIds={ids} over={zoomButton} />;
  const remove = async () =>
    (await offerUndo(t`Entry deleted`, deleteRecords(journal, 'entries', [id]))) && goBack();
  return (
    <Screen
      title={title}
      subtitle={describeKind(entry)}
      leading={<BackButton />}
      actions={<Button kind="outline" label={t`Edit`} onPress={() => router.push(`/entry/${id}/edit`)} />}
    >
      {photoIds.length > 0 && row(photoIds.slice(0, 1))}
      {text.trim() !== '' && (
        <Text selectable style={styles.words}>
          {text.trim()}
        </Text>
      )}
      {photoIds.length > 1 && <Column gap="xs">{inRows(photoIds.slice(1)).map(row)}</Column>}
      <CharacterLinks item={entry} />
      {items.length > 0 && (
        <Card tight title={kind === 'look' ? t`In this look` : t`Items`}>
          {items.map((item) => (
            <ItemRow key={item.id} item={item} detail={CATEGORY_LABELS[item.category]()} />
          ))}
        </Card>
      )}
      <Card tight>
        {wearAgain && <ListRow title={t`Wear again`} icon={Shirt} trailing={null} onPress={wearAgain} />}
        {kind === 'look' && <CardRow kind="look" of={id} />}
        <ListRow title={t`Delete entry`} icon={Trash} tone="red" trailing={null} onPress={remove} />
      </Card>
      {zoomed !== null && (
        <PhotoViewer label={title} photoIds={photoIds} first={zoomed} onClose={() => setZoomed(null)} />
      )}
    </Screen>
  );
}

export function EntryScreen(): ReactElement {
  return <RouteEntry>{(entry) => <EntryPage entry={entry} />}</RouteEntry>;
}

const styles = StyleSheet.create({
  words: textSize(18, 28),
  zoom: { borderRadius: radius.m, outlineOffset: -3 },
});
