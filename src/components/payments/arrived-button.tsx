import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Item } from '@/domain/types';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { attempt } from '../outcomes';
import { usePurchaseEdit } from './use-purchase-edit';

export function ArrivedButton({ item }: { item: Item }): ReactElement {
  const edit = usePurchaseEdit();
  const deliveredAt = useToday();
  const { name } = item;
  const arrive = () =>
    attempt(edit(item, t`“${name}” has arrived`, (purchase) => ({ ...purchase, deliveredAt })));
  return <Button snug label={t`Arrived`} aria-label={t`Arrived: ${name}`} onPress={arrive} />;
}
