import { t } from '@lingui/core/macro';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { usePlan, type Planning } from '@/components/purchase/use-plan';
import { ORDER_FIELDS } from '@/domain/fields';
import { sumOf } from '@/domain/money/amounts';
import { FULL_SET, lineFor, newLine, type FormLine, type OrderForm } from '@/domain/orders/form';
import { addedBy } from '@/domain/payments/fees';
import { asTheShopSees } from '@/domain/payments/foreign';
import { barePriceOf, isAmount } from '@/domain/payments/instalments';
import type { Cents, Id } from '@/domain/types';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useErrorMark } from '@/ui/error-scroll';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ItemPicker } from './item-picker';
import { LineFields } from './line-fields';

const sumOfPrices = (lines: readonly FormLine[]) => sumOf(lines, ({ price }) => price);

/** Once every line has a price the total is their sum, unless the collector typed another. */
function useFollowingTotal(
  planning: Planning,
): (before: readonly FormLine[], after: readonly FormLine[], currency?: string) => void {
  const followed = useRef<Cents>(null);
  // A parcel's total is its fee, which the prices only share out.
  const { stored } = planning;
  const isOnlyFees = stored !== null && stored.instalments.length > 0 && barePriceOf(stored) === 0;
  return (before, after, currency) => {
    const purchase = asTheShopSees(planning.plan.purchase);
    const price = barePriceOf(purchase);
    followed.current ??= sumOfPrices(before);
    const isPriced = after.length > 0 && after.every((line) => isAmount(line.price));
    if (!isPriced || isOnlyFees || (price !== null && price !== followed.current))
      return currency && planning.setPlan(planning.pricedIn(currency));
    followed.current = sumOfPrices(after);
    if (currency) planning.setPriceIn(currency, followed.current);
    else planning.setPrice(followed.current + addedBy(purchase.instalments));
  };
}

/** `fixed` names a line that cannot be removed. */
export function LinesField({ fixed }: { fixed?: Id }): ReactElement {
  const { getValues, setValue, trigger } = useFormContext<OrderForm>();
  const { errors, isSubmitted } = useFormState<OrderForm>({ name: 'lines' });
  const ids = useWatch({ compute: ({ lines }: OrderForm) => lines.map(({ id }) => id) });
  const planning = usePlan()!;
  const { purchase } = planning.plan;
  const follow = useFollowingTotal(planning);
  const pricedIds = useWatch({
    compute: ({ lines }: OrderForm) => lines.flatMap(({ id, price }) => (price === null ? [] : id)),
  });
  const [isPicking, setPicking] = useState(false);
  const error = errors.lines?.message ?? errors.lines?.root?.message;
  const errorMark = useErrorMark(error);

  function change(edit: (lines: FormLine[]) => FormLine[], currency?: string) {
    const before = getValues('lines');
    const after = edit(before);
    follow(before, after, currency);
    setValue('lines', after, { shouldDirty: true });
    if (isSubmitted) void trigger('lines');
  }

  const setPrice = (id: Id, price: Cents | null, currency?: string) =>
    change((lines) => lines.map((line) => (line.id === id ? { ...line, price } : line)), currency);

  // The first price may set the order's currency. A later one in another currency is converted.
  const isFirstPrice = (id: Id) =>
    pricedIds.every((other) => other === id) && (ids.length === 1 || !asTheShopSees(purchase).totalPrice);

  const add = (added: FormLine[]) => change((lines) => [...lines, ...added]);

  return (
    <Card title={ORDER_FIELDS.lines.label()}>
      {ids.map((id, place) => (
        <LineFields
          // A field that moves to another place in the form starts afresh there.
          key={`${id} ${place}`}
          place={place}
          currency={purchase.foreignCurrency}
          onPrice={(price) => setPrice(id, price)}
          onCurrency={isFirstPrice(id) ? (currency, price) => setPrice(id, price, currency) : undefined}
          onRemove={
            id === fixed ? undefined : () => change((lines) => lines.filter((line) => line.id !== id))
          }
        />
      ))}
      <View ref={errorMark} collapsable={false}>
        <Row wrap>
          {ids.length === 0 && (
            <Button
              snug
              icon={Sparkles}
              label={t`Full set`}
              onPress={() => add(FULL_SET.map((category) => newLine(category)))}
            />
          )}
          <Button snug kind="outline" icon={Plus} label={t`New item`} onPress={() => add([newLine()])} />
          <Button
            snug
            kind="outline"
            icon={Library}
            label={t`Existing item or wish`}
            onPress={() => setPicking(true)}
          />
        </Row>
        {error && (
          <Text variant="small" tone="red" role="alert">
            {error}
          </Text>
        )}
      </View>
      {isPicking && (
        <ItemPicker
          without={ids}
          onPick={(items) => add(items.map((item) => lineFor(item, purchase)))}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
