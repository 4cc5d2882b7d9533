import { plural, t } from '@lingui/core/macro';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { PartPicker } from '@/components/characters/part-picker';
import { ItemRow } from '@/components/item-row';
import { CATEGORY_LABELS } from '@/domain/labels';
import type { Id, Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { toggled } from '@/ui/chips';
import { Column } from '@/ui/layout';

const MAX_SHOWN = 12;

/** For the `itemIds` of the surrounding form. */
export function PartsField({ characterId }: { characterId: Id }): ReactElement {
  const { value, onChange } = useController<{ itemIds: Id[] }, 'itemIds'>({ name: 'itemIds' }).field;
  const { snapshot } = useJournal();
  const [isPicking, setPicking] = useState(false);
  const pick = () => setPicking(true);
  const shown = value.slice(0, MAX_SHOWN).flatMap((id) => snapshot.item(id) ?? []);
  const more = value.length - MAX_SHOWN;
  const unlink = ({ id, name }: Item) => (
    <IconButton label={t`Unlink ${name}`} icon={X} onPress={() => onChange(toggled(value, id))} />
  );
  return (
    <Card title={t`Linked items`}>
      {shown.length > 0 && (
        <Column gap="none">
          {shown.map((item) => (
            <ItemRow
              key={item.id}
              item={item}
              detail={CATEGORY_LABELS[item.category]()}
              action={unlink(item)}
              onPress={pick}
            />
          ))}
          {more > 0 && <Button kind="plain" label={plural(more, { other: '# more' })} onPress={pick} />}
        </Column>
      )}
      <Button icon={Link} label={t`Link items`} onPress={pick} />
      {isPicking && (
        <PartPicker
          characterId={characterId}
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
