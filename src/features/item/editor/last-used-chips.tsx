import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { detailLabel, filledDetails } from '@/domain/items/details';
import { lastUsed, type LastUsed } from '@/domain/items/last-used';
import { newDetails } from '@/domain/records';
import type { Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { Chip, ChipGroup, toggled } from '@/ui/chips';
import { Labelled } from '@/ui/labelled';
import { MODULE_KINDS } from './module-kinds';

const EDITED = { shouldDirty: true };

/** Shortcuts to the size, the character and the price. Nothing is filled in until one is tapped. */
export function LastUsedChips(): ReactElement | null {
  const { setValue, setFocus } = useFormContext<Item>();
  const [category, details, ocIds] = useWatch<Item, ['category', 'details', 'ocIds']>({
    name: ['category', 'details', 'ocIds'],
  });
  const takesPrice = useWatch({ compute: ({ purchase, wish }: Item) => !purchase && !wish });
  const journal = useJournal();
  const [snapshot] = useState(journal.snapshot);
  const today = useToday();
  const last = useMemo(() => lastUsed(snapshot.items, category), [snapshot, category]);
  const [pricesAdded, setPricesAdded] = useState(0);
  useEffect(() => {
    if (pricesAdded > 0) setFocus('purchase.totalPrice');
  }, [pricesAdded, setFocus]);

  function sizeChip({ key, value }: LastUsed['sizes'][number]) {
    const label = detailLabel(key, category);
    const checked = details?.[key] === value;
    const next = { ...(details ?? newDetails()), [key]: checked ? '' : value };
    const toggle = () => setValue('details', filledDetails(next).length > 0 ? next : null, EDITED);
    return (
      <Chip key={key} role="checkbox" label={t`${label}: ${value}`} checked={checked} onPress={toggle} />
    );
  }

  function addPrice() {
    setValue('purchase', MODULE_KINDS.purchase.fresh(today), EDITED);
    setPricesAdded(pricesAdded + 1);
  }

  const characters = last.characterIds.flatMap((id) => snapshot.character(id) ?? []);
  const offersPrice = last.recordsPrices && takesPrice;
  if (!category || (last.sizes.length + characters.length === 0 && !offersPrice)) return null;
  const label = t`Used last`;
  return (
    <Labelled label={label}>
      <ChipGroup label={label}>
        {last.sizes.map(sizeChip)}
        {characters.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={t`For ${name}`}
            checked={ocIds.includes(id)}
            onPress={() => setValue('ocIds', toggled(ocIds, id), EDITED)}
          />
        ))}
        {offersPrice && <Chip label={t`Price`} aria-label={t`Add a price`} icon={Plus} onPress={addPrice} />}
      </ChipGroup>
    </Labelled>
  );
}
