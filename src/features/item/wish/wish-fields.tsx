import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { fieldProps, FormField } from '@/components/form/form-field';
import { WISH_FIELDS } from '@/domain/fields';
import { isWebLink } from '@/domain/items/wishes';
import type { Item } from '@/domain/types';
import { SideBySide } from '@/ui/layout';

const field = fieldProps(WISH_FIELDS, 'wish.');

export function WishFields(): ReactElement {
  const isPlainText = useWatch({ compute: ({ wish }: Item) => Boolean(wish?.link && !isWebLink(wish.link)) });
  return (
    <>
      <SideBySide>
        <FormField {...field('expectedPrice')} />
        <FormField {...field('closesAt')} />
      </SideBySide>
      <FormField
        {...field('link')}
        hint={isPlainText ? t`Kept as text. A link opens if it starts with https:// or http://` : undefined}
      />
    </>
  );
}
