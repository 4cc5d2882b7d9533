import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { COUNTS, type Figures } from '@/domain/finance/figures';
import { useMoney } from '@/state/money';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AmountRow } from './amount-row';
import { FIGURE_LABELS } from './labels';
import { openList } from './links';

const LINES = ['markedPaid', 'materials', 'notScheduled', 'makeupBalance', 'aboveTotal'] as const;

function Figure({ name, figures }: { name: keyof Figures; figures: Figures }): ReactElement {
  const styles = useStyles();
  const label = FIGURE_LABELS[name]();
  const amount = useMoney()(figures[name]);
  const isMain = name === 'spent';
  return (
    <Touchable
      role="link"
      aria-label={`${label}: ${amount}`}
      style={[styles.figure, !isMain && styles.half]}
      onPress={() => openList('figure', name)}
    >
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text
        variant={isMain ? 'display' : 'heading'}
        tone={name === 'net' && figures.net > 0 ? 'green' : 'text'}
      >
        {amount}
      </Text>
    </Touchable>
  );
}

/** From Total paid to Total spent, a line at a time. */
function Sum({ figures, lines }: { figures: Figures; lines: (typeof LINES)[number][] }): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const known = (sign: string, name: keyof Figures) => (
    <Row spread wrap style={[styles.known, name === 'spent' && styles.result]}>
      <Text>{FIGURE_LABELS[name]()}</Text>
      <Text variant="label">{`${sign}${money(figures[name])}`}</Text>
    </Row>
  );
  return (
    <Column gap="none" role="group" aria-label={t`How it adds up`} style={styles.sum}>
      {known('', 'paid')}
      {figures.outstanding > 0 && known('+ ', 'outstanding')}
      {lines.map((line) => (
        <AmountRow
          key={line}
          title={FIGURE_LABELS[line]()}
          figure={`${line === 'aboveTotal' ? '−' : '+'} ${money(figures[line])}`}
          onPress={() => openList('figure', line)}
        />
      ))}
      {known('= ', 'spent')}
    </Column>
  );
}

/** The five figures, and whatever else it takes to get from Total paid and Outstanding to Total spent. */
export function SummaryCard({ figures }: { figures: Figures }): ReactElement {
  const styles = useStyles();
  const lines = LINES.filter((line) => figures[line] > 0);
  const counts = COUNTS.filter((count) => figures[count] > 0);
  return (
    <Card>
      <Figure name="spent" figures={figures} />
      <Row wrap gap="m">
        <Figure name="paid" figures={figures} />
        <Figure name="outstanding" figures={figures} />
      </Row>
      <Row wrap gap="m">
        <Figure name="income" figures={figures} />
        <Figure name="net" figures={figures} />
      </Row>
      {lines.length + counts.length > 0 && (
        <Column gap="none" style={styles.lines}>
          {lines.length > 0 && <Sum figures={figures} lines={lines} />}
          {counts.map((count) => (
            <AmountRow
              key={count}
              title={FIGURE_LABELS[count]()}
              figure={figures[count].toLocaleString()}
              onPress={() => openList('figure', count)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  figure: { minHeight: TARGET, maxWidth: '100%', borderRadius: radius.s },
  // A long amount takes a line of its own rather than breaking in two.
  half: { minWidth: '47%' },
  lines: { marginBottom: -space.s, borderTopWidth: 1, borderColor: palette.line },
  result: { borderTopWidth: 1, borderColor: palette.line },
  sum: { paddingVertical: space.s },
  // Its amount ends where those before a chevron do.
  known: { paddingVertical: space.s, paddingRight: 16 + space.xs },
}));
