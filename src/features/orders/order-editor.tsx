import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EditorScreen } from '@/components/form/editor-screen';
import { FormField } from '@/components/form/form-field';
import { NotFound } from '@/components/notice';
import { PurchaseFields } from '@/components/purchase/purchase-fields';
import { ORDER_FIELDS } from '@/domain/fields';
import { MODULE_LABELS } from '@/domain/labels';
import { blankOrderForm, formGrownFrom, formOf, ORDER_FORM, type OrderForm } from '@/domain/orders/form';
import type { Id } from '@/domain/types';
import { saveOrder } from '@/journal/order-edits';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { Card } from '@/ui/card';
import { LinesField } from './lines-field';

interface Props {
  title: string;
  address: string;
  initial: OrderForm;
  grownFrom?: Id;
  onSaved: () => void;
}

function OrderEditor({ grownFrom, ...editor }: Props): ReactElement {
  const journal = useJournal();
  return (
    <EditorScreen
      {...editor}
      shape={ORDER_FORM}
      onSave={(form, base) => saveOrder(journal, form, base, grownFrom)}
    >
      <FormField name="name" field={ORDER_FIELDS.name} placeholder={t`Optional`} />
      <LinesField fixed={grownFrom} />
      <Card title={MODULE_LABELS.purchase()}>
        <PurchaseFields />
      </Card>
    </EditorScreen>
  );
}

/** With `from`, that item's purchase grows into the order. */
export function NewOrderScreen(): ReactElement {
  const { from = '' } = useLocalSearchParams<{ from?: string }>();
  const journal = useJournal();
  const today = useToday();
  const [{ initial, grownFrom }] = useState(() => {
    const item = journal.snapshot.item(from);
    return item?.purchase
      ? { initial: formGrownFrom(item, item.purchase), grownFrom: from }
      : { initial: blankOrderForm(today) };
  });
  return (
    <OrderEditor
      title={t`New order`}
      address={`/order/new?${new URLSearchParams({ from })}`}
      initial={initial}
      grownFrom={grownFrom}
      onSaved={() => router.replace(`/order/${initial.id}`)}
    />
  );
}

export function EditOrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const journal = useJournal();
  const [order] = useState(() => journal.snapshot.find('orders', id));
  if (!order) return <NotFound />;
  return (
    <OrderEditor
      title={t`Edit order`}
      address={`/order/${id}/edit`}
      initial={formOf(order)}
      onSaved={() => router.dismissTo(`/order/${id}`)}
    />
  );
}
