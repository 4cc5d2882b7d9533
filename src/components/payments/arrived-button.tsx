import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Item } from '@/domain/types';
import { useToday } from '@/state/today';
import { attempt } from '../outcomes';
import { OneTapButton } from './one-tap-button';
import { usePurchaseEdit } from './use-purchase-edit';

export function ArrivedButton({ item }: { item: Item }): ReactElement {
  const edit = usePurchaseEdit();
  const deliveredAt = useToday();
  const { name } = item;
  const arrive = () =>
    attempt(edit(item, t`“${name}” has arrived`, (purchase) => ({ ...purchase, deliveredAt })));
  return <OneTapButton label={t`Arrived`} aria-label={t`Arrived: ${name}`} onPress={arrive} />;
}
