import { plural, t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { FormField } from '@/components/form/form-field';
import { FormSheet } from '@/components/form/form-sheet';
import { budgetMonthsOf, type BudgetMonth } from '@/domain/finance/budget';
import { amount, schemaOf } from '@/domain/schema/field-kinds';
import type { Settings } from '@/domain/settings';
import { dotted } from '@/domain/text';
import type { Cents, Day, Item } from '@/domain/types';
import { useMoney } from '@/state/money';
import { useJournal } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ForecastCard } from './forecast-card';
import { openList } from './links';
import { MonthRow } from './month-row';

const BUDGET = amount(() => t`Monthly budget`);
const schema = schemaOf({ monthlyBudget: BUDGET });

interface Props {
  items: readonly Item[];
  today: Day;
}

function BudgetRow({ budget, ...month }: BudgetMonth & { budget: Cents }): ReactElement {
  const money = useMoney();
  const used = month.paid + month.due;
  const [paid, due, rest] = [money(month.paid), money(month.due), money(Math.abs(budget - used))];
  const count = month.unknown;
  const parts = [
    month.paid > 0 && t`${paid} paid`,
    month.due > 0 && t`${due} due`,
    count > 0 && plural(count, { one: '# amount not known yet', other: '# amounts not known yet' }),
  ];
  const whole = Math.max(1, budget, used);
  return (
    <MonthRow
      month={month.month}
      figure={used > budget ? t`${rest} over` : t`${rest} left`}
      tone={used > budget ? 'red' : used > 0 ? 'text' : 'muted'}
      detail={dotted(...parts)}
      solid={month.paid / whole}
      pale={month.due / whole}
      onPress={() => openList('budget', month.month)}
    />
  );
}

function Months({ items, today, budget }: Props & { budget: Cents }): ReactElement[] {
  const months = useMemo(() => budgetMonthsOf(items, today), [items, today]);
  return months.map((month) => <BudgetRow key={month.month} budget={budget} {...month} />);
}

/** The months ahead: against the budget if there is one, and otherwise only what falls due. */
export function BudgetCard(props: Props): ReactElement {
  const journal = useJournal();
  const money = useMoney();
  const { monthlyBudget } = useSnapshot().settings;
  const [isEditing, setEditing] = useState(false);
  const budget = money(monthlyBudget ?? 0);
  const edit = () => setEditing(true);
  return (
    <>
      {monthlyBudget === null ? (
        <>
          <ForecastCard {...props} />
          <Button kind="plain" label={t`Set a monthly budget`} onPress={edit} />
        </>
      ) : (
        <Card
          tight
          title={BUDGET.label()}
          aside={
            <Button
              kind="plain"
              label={budget}
              aria-label={t`Change the budget of ${budget}`}
              onPress={edit}
            />
          }
        >
          <Months {...props} budget={monthlyBudget} />
        </Card>
      )}
      {isEditing && (
        <FormSheet<Pick<Settings, 'monthlyBudget'>>
          title={BUDGET.label()}
          schema={schema}
          initial={{ monthlyBudget }}
          onSave={(settings) => journal.write({ settings })}
          onClose={() => setEditing(false)}
        >
          <FormField
            name="monthlyBudget"
            field={BUDGET}
            label={t`For each month`}
            hint={t`Leave it empty for no budget.`}
            autoFocus
          />
        </FormSheet>
      )}
    </>
  );
}
