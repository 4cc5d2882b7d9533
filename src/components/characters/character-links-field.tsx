import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ITEM_FIELDS } from '@/domain/fields';
import { useJournal } from '@/state/services';
import { LinksField } from '../form/links-field';
import { CharacterPicker } from './character-picker';

/** For the `ocIds` of the surrounding form. */
export function CharacterLinksField({ isSingle }: { isSingle?: boolean }): ReactElement {
  const { snapshot } = useJournal();
  return (
    <LinksField
      name="ocIds"
      label={isSingle ? t`Character` : ITEM_FIELDS.ocIds.label()}
      isSingle={isSingle}
      action={t`Link a character`}
      recordsOf={(ids) => ids.flatMap((id) => snapshot.character(id) ?? [])}
      Picker={CharacterPicker}
    />
  );
}
