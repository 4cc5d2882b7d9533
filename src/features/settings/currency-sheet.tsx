import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useChangeSettings } from '@/components/change-settings';
import { CurrencyPicker } from '@/components/currencies/currency-picker';
// eslint-disable-next-line no-restricted-imports -- An example, which is nobody's price.
import { formatAmount } from '@/domain/money/amounts';
import { useSnapshot } from '@/state/snapshot';
import { confirm } from '@/ui/confirm';

export function CurrencySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { items, settings } = useSnapshot();
  const change = useChangeSettings();

  async function choose(currency: string) {
    const before = formatAmount(100_00, settings.currency);
    const after = formatAmount(100_00, currency);
    const question = {
      title: t`Change the currency to ${currency}?`,
      message: t`Nothing is converted: ${before} becomes ${after}.`,
      action: t`Change`,
    };
    const isHarmless = items.length === 0 || currency === settings.currency;
    if ((isHarmless || (await confirm(question))) && (await change({ currency }))) onClose();
  }

  return <CurrencyPicker chosen={settings.currency} onPick={choose} onClose={onClose} />;
}
