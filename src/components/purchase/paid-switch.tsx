import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Instalment } from '@/domain/types';
import { useToday } from '@/state/today';
import { SwitchRow } from '@/ui/toggles';

/** For the `paidAt` of the surrounding form. */
export function PaidSwitch(): ReactElement {
  const today = useToday();
  const { setValue } = useFormContext<Pick<Instalment, 'paidAt'>>();
  return (
    <SwitchRow
      label={t`Paid`}
      value={useWatch({ name: 'paidAt' }) !== null}
      onChange={(isPaid) => setValue('paidAt', isPaid ? today : null, { shouldDirty: true })}
    />
  );
}
