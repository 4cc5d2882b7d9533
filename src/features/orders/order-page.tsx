import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ItemRow } from '@/components/item-row';
import { NotFound } from '@/components/notice';
import { offerUndo } from '@/components/outcomes';
import { ArrivedButton } from '@/components/payments/arrived-button';
import { useAmounts } from '@/components/payments/use-amounts';
import { PurchaseCard } from '@/components/purchase/purchase-card';
import { formatDay } from '@/domain/days';
import { ORDER_FIELDS } from '@/domain/fields';
import { countItems } from '@/domain/labels';
import { awaitedOn } from '@/domain/orders/arrival';
import { orderLabelOf, sharesOf, type OrderBill, type OrderShare } from '@/domain/orders/shares';
import { dotted } from '@/domain/text';
import { deleteRecords } from '@/journal/edits';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { BackButton, goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/tokens';
import { TwoColumns, WIDE_PAGE } from '@/ui/two-columns';

function LineRow({ share, canArrive }: { share: OrderShare; canArrive: boolean }): ReactElement {
  const today = useToday();
  const { bill, item, line, amount } = share;
  const { part } = useAmounts(bill.order);
  const cost = amount === null ? t`Price not known yet` : part(amount);
  if (!item) {
    return (
      <Row spread style={{ minHeight: TARGET }}>
        <Text tone="muted">{t`A deleted item`}</Text>
        <Text variant="small" tone="muted">
          {cost}
        </Text>
      </Row>
    );
  }
  const day = line.deliveredAt && formatDay(line.deliveredAt, today);
  return (
    <ItemRow
      item={item}
      detail={dotted(cost, day && t`Arrived ${day}`, item.sale && t`Sold`)}
      action={canArrive && <ArrivedButton bill={bill} only={item} kind="outline" />}
    />
  );
}

function OrderPage({ bill }: { bill: OrderBill }): ReactElement {
  const journal = useJournal();
  const { id, name, shares } = bill;
  const awaited = awaitedOn(bill);

  async function remove() {
    const agreed = await confirm({
      title: t`Delete the order “${name}”?`,
      message: t`Its price and payments leave your figures. Its items stay in your collection.`,
      action: t`Delete`,
      destructive: true,
    });
    if (agreed && (await offerUndo(t`Order deleted`, deleteRecords(journal, 'orders', [id])))) goBack();
  }

  const count = countItems(shares.length);
  return (
    <Screen
      title={name}
      subtitle={`${orderLabelOf(bill)} · ${count}`}
      maxWidth={WIDE_PAGE}
      leading={<BackButton />}
      actions={<Button kind="outline" label={t`Edit`} onPress={() => router.push(`/order/${id}/edit`)} />}
    >
      <TwoColumns
        first={<PurchaseCard bill={bill} />}
        second={
          <>
            <Card tight title={ORDER_FIELDS.lines.label()}>
              {shares.map((share) => (
                <LineRow
                  key={share.line.itemId}
                  share={share}
                  canArrive={awaited.length > 1 && awaited.includes(share.item!)}
                />
              ))}
            </Card>
            <Card tight>
              <ListRow title={t`Delete order`} icon={Trash} tone="red" trailing={null} onPress={remove} />
            </Card>
          </>
        }
      />
    </Screen>
  );
}

export function OrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const snapshot = useSnapshot();
  const items = snapshot.find('orders', id)?.lines.flatMap(({ itemId }) => snapshot.item(itemId) ?? []);
  const bill = items?.flatMap(sharesOf).find((share) => share.bill.id === id)?.bill;
  return bill ? <OrderPage bill={bill} /> : <NotFound />;
}
