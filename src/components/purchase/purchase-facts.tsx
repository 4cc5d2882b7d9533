import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { PURCHASE_FIELDS } from '@/domain/fields';
import { decimalAsTyped } from '@/domain/money/amounts';
import type { Purchase } from '@/domain/types';
import { describeDelays } from '@/domain/waiting/promises';
import { useCurrency } from '@/state/money';
import { useToday } from '@/state/today';
import { Text } from '@/ui/text';
import { Fact } from '../facts';
import { useAmounts } from '../payments/use-amounts';

export function ForeignFacts({ purchase }: { purchase: Purchase }): ReactElement {
  const to = useCurrency();
  const { foreignTotal } = useAmounts(purchase);
  const { foreignCurrency: currency, rate } = purchase;
  return (
    <>
      <Fact label={t`Price in ${currency}`} value={foreignTotal ?? t`Not known yet`} />
      <Fact
        label={PURCHASE_FIELDS.rate.label()}
        value={rate ? `1 ${currency} = ${decimalAsTyped(rate)} ${to}` : t`Not known yet`}
      />
    </>
  );
}

export function Delays({ purchase }: { purchase: Purchase }): ReactElement | null {
  const delays = describeDelays(purchase, useToday());
  return delays ? (
    <Text variant="small" tone="muted" style={{ flexShrink: 1 }}>
      {delays}
    </Text>
  ) : null;
}
