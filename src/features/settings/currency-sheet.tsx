import { t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useChangeSettings } from '@/components/change-settings';
// eslint-disable-next-line no-restricted-imports -- An example, which is nobody's price.
import { formatAmount } from '@/domain/money';
import { useSnapshot } from '@/state/snapshot';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Tick } from '@/ui/toggles';
import { findCurrencies } from './currencies';

export function CurrencySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { items, settings } = useSnapshot();
  const change = useChangeSettings();
  const [query, setQuery] = useState('');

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

  return (
    <Sheet tall title={t`Currency`} onClose={onClose}>
      <SearchField label={t`Search currencies`} value={query} onChange={setQuery} />
      <FlashList
        data={findCurrencies(query)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Text tone="muted">{t`Nothing matches`}</Text>}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            aria-current={code === settings.currency}
            title={code}
            detail={name}
            trailing={code === settings.currency ? <Tick checked /> : null}
            onPress={() => choose(code)}
          />
        )}
      />
    </Sheet>
  );
}
