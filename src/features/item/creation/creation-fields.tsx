import type { ReactElement } from 'react';
import { fieldProps, FormField } from '@/components/form/form-field';
import type { Earlier } from '@/components/form/suggestions';
import { CREATION_FIELDS } from '@/domain/fields';
import { SideBySide } from '@/ui/layout';

const earlierMaker: Earlier = (item) => item.creation?.maker;

const field = fieldProps(CREATION_FIELDS, 'creation.');

export function CreationFields(): ReactElement {
  return (
    <>
      <FormField {...field('type')} />
      <SideBySide>
        <FormField {...field('maker')} earlier={earlierMaker} />
        <FormField {...field('materialsCost')} />
      </SideBySide>
      <SideBySide>
        <FormField {...field('startedAt')} />
        <FormField {...field('finishedAt')} />
      </SideBySide>
      <FormField {...field('notes')} />
    </>
  );
}
