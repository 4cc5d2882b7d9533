import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ITEM_FIELDS } from '@/domain/fields';
import type { Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Chip, ChipGroup, toggled } from '@/ui/chips';
import { Labelled } from '@/ui/labelled';
import { CharacterPicker } from './character-picker';

/** For the `ocIds` of the surrounding form. */
export function CharacterLinksField(): ReactElement {
  const { value, onChange } = useController<Item, 'ocIds'>({ name: 'ocIds' }).field;
  const { snapshot } = useJournal();
  const [isPicking, setPicking] = useState(false);
  const label = ITEM_FIELDS.ocIds.label();
  return (
    <Labelled label={label}>
      <ChipGroup label={label}>
        {value
          .flatMap((id) => snapshot.character(id) ?? [])
          .map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={t`Unlink ${name}`}
              icon={X}
              onPress={() => onChange(toggled(value, id))}
            />
          ))}
        <Chip label={t`Link a character`} icon={Plus} onPress={() => setPicking(true)} />
      </ChipGroup>
      {isPicking && <CharacterPicker value={value} onChange={onChange} onClose={() => setPicking(false)} />}
    </Labelled>
  );
}
