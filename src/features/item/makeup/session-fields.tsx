import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { fieldProps, FormField } from '@/components/form/form-field';
import type { Earlier } from '@/components/form/suggestions';
import { MAKEUP_FIELDS } from '@/domain/fields';
import { SideBySide } from '@/ui/layout';

const earlierArtist: Earlier = (item) => item.makeup.map((session) => session.artist);

/** `prefix` is the session's path in the form, with its dot. */
export function SessionFields({ prefix = '' }: { prefix?: string }): ReactElement {
  const field = fieldProps(MAKEUP_FIELDS, prefix);
  return (
    <>
      <FormField {...field('artist')} earlier={earlierArtist} />
      <SideBySide>
        <FormField {...field('fee')} />
        <FormField {...field('depositPaid')} />
      </SideBySide>
      <SideBySide>
        <FormField {...field('sentAt')} />
        <FormField {...field('expectedReturn')} />
      </SideBySide>
      <FormField {...field('returnedAt')} undated={t`Returned, date unknown`} />
      <FormField {...field('beforePhotoIds')} />
      <FormField {...field('afterPhotoIds')} />
      <FormField {...field('notes')} />
      <FormField {...field('receiptIds')} />
    </>
  );
}
