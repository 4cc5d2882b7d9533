import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DETAILS_FIELDS } from '@/domain/fields';
import { readingsOf } from '@/domain/fit/read-size';
import { formatSize, SIZE_FIELDS, type SizeField } from '@/domain/fit/sizes';
import { detailLabel, usualDetails, type DetailKey } from '@/domain/items/details';
import { memoizeByKey } from '@/domain/memoize';
import type { Category } from '@/domain/types';
import { FormField } from '../form/form-field';
import type { Earlier } from '../form/suggestions';

const EXAMPLES: Record<SizeField, string> = {
  headGirth: '18.5 cm',
  wigSize: '7-8 in',
  eyeSize: '14 mm',
  neckGirth: '7.5 cm',
  footLength: '5.5 cm',
};

const earlierDetail = memoizeByKey<Earlier>((key) => (item) => {
  const value = item.details?.[key as DetailKey];
  return typeof value === 'string' ? value : undefined;
});

function sizeHint(field: SizeField, text: string): string {
  const [size, other] = readingsOf(field, text).map(formatSize);
  const example = EXAMPLES[field];
  if (!text.trim()) return t`Such as ${example}`;
  if (!size) return t`Kept as typed, but not read as a size. Try ${example}`;
  return other ? t`Could mean ${size} or ${other}. Type the one that you mean` : t`Read as ${size}`;
}

/** One field of the surrounding form's `details`. A size says how it was read, and is never refused. */
export function DetailField({ name, category }: { name: DetailKey; category: Category }): ReactElement {
  const path = `details.${name}`;
  const sizeField = SIZE_FIELDS.find((field) => field === name);
  const text: string | undefined = useWatch({ name: path });
  return (
    <FormField
      name={path}
      field={DETAILS_FIELDS[name]}
      label={detailLabel(name, category)}
      hint={
        name === 'estimatedValue' ? t`Not counted in Finance` : sizeField && sizeHint(sizeField, text ?? '')
      }
      earlier={earlierDetail(name)}
      usual={usualDetails()[name]}
    />
  );
}
