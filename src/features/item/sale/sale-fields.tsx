import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { fieldProps, FormField } from '@/components/form/form-field';
import type { Earlier } from '@/components/form/suggestions';
import { SALE_FIELDS } from '@/domain/fields';
import { canBeTakenOver } from '@/domain/items/status';
import { SideBySide } from '@/ui/layout';

const earlierChannel: Earlier = (item) => item.sale?.channel;

const field = fieldProps(SALE_FIELDS, 'sale.');

export function SaleFields(): ReactElement {
  const isOffered = useWatch({ compute: canBeTakenOver });
  const isTakenOver = useWatch({ name: 'sale.buyerTakesOver' });
  return (
    <>
      <SideBySide>
        <FormField {...field('price')} />
        <FormField {...field('fees')} />
      </SideBySide>
      <SideBySide>
        <FormField {...field('soldAt')} />
        <FormField {...field('channel')} earlier={earlierChannel} />
      </SideBySide>
      <FormField {...field('buyerNote')} />
      {isOffered && (
        <FormField
          {...field('buyerTakesOver')}
          hint={
            isTakenOver
              ? t`Only what you have paid counts. The rest is the buyer’s.`
              : t`What is open stays yours to pay.`
          }
        />
      )}
    </>
  );
}
