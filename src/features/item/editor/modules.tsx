import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { MODULE_LABELS, type ModuleName } from '@/domain/labels';
import { sharesOf } from '@/domain/orders/shares';
import { NO_MODULES } from '@/domain/records';
import type { Item } from '@/domain/types';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { MODULE_KINDS } from './module-kinds';

const NAMES = Object.keys(MODULE_KINDS) as ModuleName[];

const modulesOf = (item: Item) =>
  NAMES.filter((name) => (name === 'makeup' ? item.makeup.length > 0 : item[name]));

export function Modules(): ReactElement {
  const { getValues, setValue, clearErrors } = useFormContext<Item>();
  const present = useWatch({ compute: modulesOf });
  const today = useToday();
  const [isChoosing, setChoosing] = useState(false);
  const set = (name: ModuleName, value: Item[ModuleName]) => setValue(name, value, { shouldDirty: true });
  const stored = useJournal().snapshot.item(getValues('id'));
  // As a wish it would leave its orders, and take their figures along.
  const isOrdered = stored !== undefined && sharesOf(stored).length > 0;
  const offered = NAMES.filter(
    (name) =>
      !(name === 'wish' && isOrdered) &&
      !present.some((other) => other === name || MODULE_KINDS[name].excludes?.includes(other)),
  );

  async function remove(name: ModuleName) {
    const module = MODULE_LABELS[name]();
    const message = t`All that it holds is removed when you save.`;
    if (!(await confirm({ title: t`Remove ${module}?`, message, action: t`Remove`, destructive: true })))
      return;
    set(name, NO_MODULES[name]);
    clearErrors(name);
  }

  return (
    <>
      {present.map((name) => {
        const { Fields } = MODULE_KINDS[name];
        const module = MODULE_LABELS[name]();
        return (
          <Card
            key={name}
            title={module}
            aside={
              <Button
                kind="plain"
                label={t`Remove`}
                aria-label={t`Remove ${module}`}
                onPress={() => remove(name)}
              />
            }
          >
            <Fields />
          </Card>
        );
      })}
      {offered.length > 0 && (
        <Button kind="dashed" icon={Plus} label={t`Add module`} onPress={() => setChoosing(true)} />
      )}
      {isChoosing && (
        <Menu
          title={t`Add module`}
          entries={offered.map((name) => {
            const { icon, summary, fresh } = MODULE_KINDS[name];
            return {
              title: MODULE_LABELS[name](),
              detail: summary(),
              icon,
              onPress: () => set(name, fresh(today)),
            };
          })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
