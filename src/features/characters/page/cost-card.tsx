import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { costOf } from '@/domain/finance/character-cost';
import type { Cents, Item } from '@/domain/types';
import { useMoney } from '@/state/money';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text, type Tone } from '@/ui/text';

function Figure({ label, amount, tone }: { label: string; amount: Cents; tone?: Tone }): ReactElement {
  const money = useMoney();
  return (
    <Column gap="none" role="group" aria-label={label} style={styles.figure}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="title" tone={tone}>
        {money(amount)}
      </Text>
    </Column>
  );
}

export function CostCard({ linked }: { linked: readonly Item[] }): ReactElement | null {
  const money = useMoney();
  const { spent, owed, isOwedLess, outstanding, notScheduled, makeupBalance, income, unknownCosts } =
    costOf(linked);
  if (linked.length === 0) return null;
  const lines: [string, Cents][] = [
    [t`Outstanding payments`, outstanding === owed ? 0 : outstanding],
    [t`Not yet scheduled`, notScheduled],
    [t`Makeup balance`, makeupBalance],
    [t`Received for sold parts`, income],
  ];
  return (
    <Card>
      <Row wrap gap="m">
        <Figure label={t`Cost in all`} amount={spent} />
        <Figure
          label={isOwedLess ? t`Still owed, at most` : t`Still owed`}
          amount={owed}
          tone={owed > 0 ? 'amber' : 'muted'}
        />
      </Row>
      {owed > 0 && spent > 0 && !isOwedLess && (
        <ProgressBar label={t`Paid so far`} fraction={1 - owed / spent} />
      )}
      {lines
        .filter(([, amount]) => amount !== 0)
        .map(([label, amount]) => (
          <Row key={label} spread wrap>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text variant="label">{money(amount)}</Text>
          </Row>
        ))}
      {isOwedLess && (
        <Text
          variant="small"
          tone="muted"
        >{t`Less a deposit that is paid, but whose amount is not known.`}</Text>
      )}
      {unknownCosts > 0 && (
        <Text variant="small" tone="muted">
          {plural(unknownCosts, { one: '# cost is not known yet.', other: '# costs are not known yet.' })}
        </Text>
      )}
    </Card>
  );
}

// A long amount takes a line of its own rather than breaking in two.
const styles = StyleSheet.create({ figure: { minWidth: '47%', maxWidth: '100%' } });
