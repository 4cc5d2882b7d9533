import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { CardRow } from '@/components/card-row';
import { MakeupTimeline } from '@/components/makeup-timeline';
import { MakeupReturnButton } from '@/components/payments/makeup-return-button';
import { isKept } from '@/domain/items/shelves';
import { MODULE_LABELS } from '@/domain/labels';
import type { Item } from '@/domain/types';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';

export const openSessionEditor = ({ id }: Item, sessionId: string = ''): void =>
  router.push(`/item/${id}/makeup?session=${sessionId}`);

export function MakeupCard({ item }: { item: Item }): ReactElement {
  return (
    <Card
      title={MODULE_LABELS.makeup()}
      aside={<Button kind="plain" label={t`Add session`} onPress={() => openSessionEditor(item)} />}
    >
      <MakeupTimeline
        sessions={item.makeup}
        aside={(session) => (
          <IconButton
            label={t`Edit session`}
            icon={Pencil}
            onPress={() => openSessionEditor(item, session.id)}
          />
        )}
        footer={(session) => <MakeupReturnButton item={item} session={session} />}
      />
      {isKept(item) && <CardRow kind="brief" of={item.id} />}
    </Card>
  );
}
