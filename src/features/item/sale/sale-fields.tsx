import type { ReactElement } from 'react';
import { FormField } from '@/components/form/form-field';
import type { Earlier } from '@/components/form/suggestions';
import { SALE_FIELDS } from '@/domain/fields';
import type { Sale } from '@/domain/types';
import { SideBySide } from '@/ui/layout';

const earlierChannel: Earlier = (item) => item.sale?.channel;

const field = (key: keyof Sale) => ({ name: `sale.${key}`, field: SALE_FIELDS[key] });

export function SaleFields(): ReactElement {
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
    </>
  );
}
