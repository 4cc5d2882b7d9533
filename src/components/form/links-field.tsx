import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Id } from '@/domain/types';
import { Chip, ChipGroup, toggled } from '@/ui/chips';
import { Labelled } from '@/ui/labelled';
import type { ChoosingProps } from './use-choosing';

interface Props {
  /** The path of the ids in the form. */
  name: string;
  label: string;
  /** The words on the chip that opens the picker. */
  action: string;
  recordsOf: (ids: Id[]) => { id: Id; name: string }[];
  Picker: ComponentType<ChoosingProps<Id>>;
  isSingle?: boolean;
}

/** A chip for each linked record, which a tap unlinks. */
export function LinksField({ name: path, label, action, recordsOf, Picker, isSingle }: Props): ReactElement {
  const { value, onChange } = useController({ name: path }).field;
  const [isPicking, setPicking] = useState(false);
  const linked = recordsOf(value);
  return (
    <Labelled label={label}>
      <ChipGroup label={label}>
        {linked.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            aria-label={t`Unlink ${name}`}
            icon={X}
            onPress={() => onChange(toggled(value, id))}
          />
        ))}
        {!(isSingle && linked.length > 0) && (
          <Chip label={action} icon={Plus} onPress={() => setPicking(true)} />
        )}
      </ChipGroup>
      {isPicking && (
        <Picker isSingle={isSingle} value={value} onChange={onChange} onClose={() => setPicking(false)} />
      )}
    </Labelled>
  );
}
