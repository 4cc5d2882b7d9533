import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Brush from 'lucide-react-native/icons/brush';
import Copy from 'lucide-react-native/icons/copy';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { CardRow } from '@/components/card-row';
import { confirmAndDelete } from '@/components/delete-items';
import { writeEntry } from '@/components/links';
import { isEmpty } from '@/domain/diary/timeline';
import { isSculpted } from '@/domain/items/details';
import { isKept } from '@/domain/items/shelves';
import type { Item } from '@/domain/types';
import { useItemStory } from '@/state/item-story';
import { useJournal } from '@/state/services';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { goBack } from '@/ui/screen';
import { openSessionEditor } from '../makeup/makeup-card';
import { MarkSoldSheet } from '../sale/mark-sold-sheet';
import { ShareSheet } from '../share/share-sheet';

export function ItemActions({ item }: { item: Item }): ReactElement {
  const journal = useJournal();
  const [sheet, setSheet] = useState<'sell' | 'share' | null>(null);
  const hasStory = !isEmpty(useItemStory(item));
  const close = () => setSheet(null);
  // A name and a photo alone give an artist nothing to go by.
  const isDescribed = item.details !== null || item.ocIds.length > 0;
  const hasFace = item.category === 'head' || item.category === 'doll';
  return (
    <Card tight>
      {!hasStory && (
        <ListRow
          title={t`New entry`}
          icon={NotebookPen}
          trailing={null}
          onPress={() => writeEntry({ items: item.id })}
        />
      )}
      {isKept(item) && isSculpted(item.category) && item.makeup.length === 0 && (
        <ListRow
          title={t`Send to an artist`}
          icon={Brush}
          trailing={null}
          onPress={() => openSessionEditor(item)}
        />
      )}
      {isKept(item) && hasFace && isDescribed && item.makeup.length === 0 && (
        <CardRow kind="brief" of={item.id} />
      )}
      {isKept(item) && (
        <ListRow title={t`Mark sold`} icon={HandCoins} trailing={null} onPress={() => setSheet('sell')} />
      )}
      {isKept(item) && item.purchase && (
        <ListRow
          title={t`Add another item to this order`}
          icon={PackagePlus}
          trailing={null}
          onPress={() => router.push(`/order/new?from=${item.id}`)}
        />
      )}
      <ListRow title={t`Share`} icon={Share} trailing={null} onPress={() => setSheet('share')} />
      <ListRow
        title={t`Duplicate`}
        icon={Copy}
        trailing={null}
        onPress={() => router.push(`/item/new?copy=${item.id}`)}
      />
      <ListRow
        title={t`Delete`}
        icon={Trash}
        tone="red"
        trailing={null}
        onPress={async () => (await confirmAndDelete(journal, [item])) && goBack()}
      />
      {sheet === 'sell' && <MarkSoldSheet item={item} onClose={close} />}
      {sheet === 'share' && <ShareSheet item={item} onClose={close} />}
    </Card>
  );
}
