import { t } from '@lingui/core/macro';
import { DETAILS_FIELDS } from '@/domain/fields';
import { artistOf } from '@/domain/items/makeup';
import type { Item } from '@/domain/types';

export type Occasion = 'show' | 'sale';

/** Built from a list of what may be told, so that prices, stores and notes cannot slip in. */
export function shareText(item: Item, occasion: Occasion): string {
  const { name, details, creation } = item;
  const fact = (label: string, value: string | undefined) => value && t`${label}: ${value}`;
  const told = (
    ['maker', 'sculpt', 'scale', 'resin', 'colour', 'wigSize', 'eyeSize', 'edition'] as const
  ).map((key) => fact(DETAILS_FIELDS[key].label(), details?.[key]));
  // A buyer also wants to hear a no.
  const no = occasion === 'sale' ? t`No` : '';
  const papers = (['hasBox', 'hasCertificate'] as const).map((key) =>
    fact(DETAILS_FIELDS[key].label(), details?.[key] ? t`Yes` : details?.[key] === false ? no : ''),
  );
  const wear = (['condition', 'flaws'] as const).map((key) =>
    fact(DETAILS_FIELDS[key].label(), details?.[key]),
  );
  const lines = [
    occasion === 'sale' ? t`For sale: ${name}` : name,
    ...told,
    fact(t`Made by`, creation?.maker),
    fact(t`Makeup`, artistOf(item)),
    ...(occasion === 'sale' ? wear : []),
    ...papers,
  ];
  return lines.filter(Boolean).join('\n');
}
