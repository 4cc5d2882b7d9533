import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DetailField } from '@/components/fit/detail-field';
import { DETAILS_FIELDS } from '@/domain/fields';
import { DETAIL_KEYS, filledDetails, suitsCategory, type DetailKey } from '@/domain/items/details';
import type { Item } from '@/domain/types';
import { SideBySide } from '@/ui/layout';

const isFlag = (key: DetailKey) => DETAILS_FIELDS[key].kind === 'flag';

export function DetailsFields(): ReactElement {
  const category = useWatch<Item, 'category'>({ name: 'category' });
  const filled = useWatch({ compute: ({ details }: Item) => filledDetails(details) });
  // A field that has held a value stays, so that it does not vanish while it is being retyped.
  const [used, setUsed] = useState(filled);
  if (filled.some((key) => !used.includes(key))) setUsed([...new Set([...used, ...filled])]);
  // Flaws are asked for once there is a condition.
  const isAsked = (key: DetailKey) =>
    suitsCategory(key, category) && (key !== 'flaws' || used.includes('condition'));
  const shown = DETAIL_KEYS.filter((key) => isAsked(key) || used.includes(key));
  const field = (key: DetailKey) => <DetailField key={key} name={key} category={category} />;
  return (
    <>
      <SideBySide>{shown.filter((key) => !isFlag(key) && key !== 'flaws').map(field)}</SideBySide>
      {shown.includes('flaws') && field('flaws')}
      <SideBySide>{shown.filter(isFlag).map(field)}</SideBySide>
    </>
  );
}
