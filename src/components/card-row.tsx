import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import type { CardKind } from '@/domain/cards/card';
import type { Id } from '@/domain/types';
import { ListRow } from '@/ui/list-row';

/** Leads to the card of a character, of a look, or for an item's artist. */
export function CardRow({ kind, of }: { kind: Exclude<CardKind, 'year'>; of: Id }): ReactElement {
  return (
    <ListRow
      title={kind === 'brief' ? t`Face-up brief` : t`Make a card`}
      icon={IdCard}
      trailing={null}
      onPress={() => router.push({ pathname: '/card/[kind]', params: { kind, of } })}
    />
  );
}
