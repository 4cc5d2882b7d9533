import { plural, t } from '@lingui/core/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { ChoiceField } from '@/ui/choice-field';
import { AmountField } from '../form/amount-field';
import { asTheShopSees, isForeign } from '@/domain/payments/foreign';
import { priceRowsOf } from '@/domain/payments/instalments';
import {
  choosePreset,
  clearPreset,
  lengthenLayaway,
  ownPriceRows,
  putRow,
  removeRow,
  setFirstPayment,
  type Plan,
} from '@/domain/payments/plan';
import { LAYAWAY_PAYMENTS, PRESET_LABELS, type Preset } from '@/domain/payments/presets';
import type { Cents, Instalment } from '@/domain/types';
import { useToday } from '@/state/today';
import { IconButton } from '@/ui/button';
import { optionsOf } from '@/ui/chips';
import { confirm } from '@/ui/confirm';
import { DateField } from '@/ui/date-field';
import { Labelled } from '@/ui/labelled';
import { Row, SideBySide } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Planning, WithPurchase } from './use-plan';

const confirmDropping = (count: number) =>
  confirm({
    title: plural(count, {
      one: 'Remove the payment you entered?',
      other: 'Remove the # payments you entered?',
    }),
    message: t`Shipping and other fees stay as they are.`,
    action: t`Remove`,
    destructive: true,
  });

const useRowErrors = () => useFormState<WithPurchase>().errors.purchase?.instalments;

function DepositField({ plan, setPlan, pricedIn, row }: Planning & { row: Instalment }): ReactElement {
  const { purchase } = plan;
  const errors = useRowErrors()?.[purchase.instalments.indexOf(row)];
  const currency = purchase.foreignCurrency;
  const put = (on: Plan, amount: Cents | null) =>
    setPlan(
      putRow(on, {
        ...row,
        ...(isForeign(on.purchase) ? { foreignAmount: amount, amount: null } : { amount }),
      }),
    );
  const isFirstAmount = !isForeign(purchase) && purchase.totalPrice === null;
  return (
    <AmountField
      label={currency ? t`Deposit in ${currency}` : t`Deposit`}
      currency={currency}
      error={(errors?.foreignAmount ?? errors?.amount)?.message}
      value={asTheShopSees(purchase).instalments.find(({ id }) => id === row.id)!.amount}
      onChange={(amount) => put(plan, amount)}
      onCurrency={isFirstAmount ? (typed, amount) => put(pricedIn(typed), amount) : undefined}
    />
  );
}

function PreorderFields(planning: Planning): ReactElement {
  const { plan, setPlan } = planning;
  const errors = useRowErrors();
  const rows = plan.purchase.instalments;
  const deposit = rows.find(({ kind }) => kind === 'deposit');
  const final = rows.find(({ kind }) => kind === 'final');
  return (
    <SideBySide>
      {deposit && <DepositField {...planning} row={deposit} />}
      {final && (
        <DateField
          label={t`Final payment due`}
          error={errors?.[rows.indexOf(final)]?.dueDate?.message}
          value={final.dueDate}
          onChange={(dueDate) => setPlan(putRow(plan, { ...final, dueDate }))}
        />
      )}
    </SideBySide>
  );
}

function LayawayFields({ plan, setPlan }: Planning): ReactElement {
  const today = useToday();
  const errors = useRowErrors();
  const rows = priceRowsOf(plan.purchase);

  async function shorten() {
    const { id } = rows.at(-1)!;
    if (plan.untouched.includes(id) || (await confirmDropping(1))) setPlan(removeRow(plan, id));
  }

  return (
    <SideBySide>
      <Labelled label={t`Monthly payments`}>
        <Row spread>
          <IconButton
            kind="outline"
            icon={Minus}
            label={t`Fewer payments`}
            disabled={rows.length <= LAYAWAY_PAYMENTS.fewest}
            repeats
            onPress={shorten}
          />
          <Text variant="strong" aria-live="polite">
            {rows.length}
          </Text>
          <IconButton
            kind="outline"
            icon={Plus}
            label={t({ message: 'More payments', context: 'raises the number of monthly payments' })}
            disabled={rows.length >= LAYAWAY_PAYMENTS.most}
            repeats
            onPress={() => setPlan(lengthenLayaway(plan))}
          />
        </Row>
      </Labelled>
      <DateField
        label={t`First payment`}
        error={errors?.[0]?.dueDate?.message}
        value={rows[0]?.dueDate ?? null}
        onChange={(first) => setPlan(setFirstPayment(plan, first, today))}
      />
    </SideBySide>
  );
}

/** The presets, and the few terms that the chosen one asks for. They give way to a plan made by hand. */
export function PresetFields(planning: Planning): ReactElement | null {
  const today = useToday();
  const { plan, setPlan } = planning;
  const ownRows = ownPriceRows(plan).length;
  if (plan.preset === null && ownRows > 0) return null;

  async function choose(preset: Preset) {
    if (preset === plan.preset) {
      if (ownRows === 0) setPlan(clearPreset(plan));
    } else if (ownRows === 0 || (await confirmDropping(ownRows))) setPlan(choosePreset(plan, preset, today));
  }

  return (
    <>
      <ChoiceField
        label={t`How is it paid?`}
        deliberate
        options={optionsOf(PRESET_LABELS)}
        value={plan.preset ?? undefined}
        onChange={choose}
      />
      {plan.preset === 'preorder' && <PreorderFields {...planning} />}
      {plan.preset === 'layaway' && <LayawayFields {...planning} />}
    </>
  );
}
