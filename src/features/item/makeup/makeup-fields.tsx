import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { newMakeupSession } from '@/domain/records';
import type { Item } from '@/domain/types';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SessionFields } from './session-fields';

export const confirmRemoveSession = (): Promise<boolean> =>
  confirm({
    title: t`Remove this session?`,
    message: t`Its fee, dates, notes and photos go with it.`,
    action: t`Remove`,
    destructive: true,
  });

/** All of an item's sessions, in the Item Editor. */
export function MakeupFields(): ReactElement {
  const {
    fields: sessions,
    append,
    remove,
  } = useFieldArray<Item, 'makeup', 'key'>({ name: 'makeup', keyName: 'key' });
  const today = useToday();
  return (
    <>
      {sessions.map(({ key }, index) => {
        const number = index + 1;
        const title = t`Session ${number}`;
        return (
          <Column key={key} role="group" aria-label={title}>
            {sessions.length > 1 && (
              <Row spread>
                <Text variant="strong" level={3}>
                  {title}
                </Text>
                <Button
                  kind="plain"
                  label={t`Remove session`}
                  onPress={async () => (await confirmRemoveSession()) && remove(index)}
                />
              </Row>
            )}
            <SessionFields prefix={`makeup.${index}.`} />
          </Column>
        );
      })}
      <Button
        icon={Plus}
        label={t`Add session`}
        onPress={() => append(newMakeupSession({ sentAt: today }))}
      />
    </>
  );
}
