import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { openItem } from '@/components/links';
import { MakeupTimeline } from '@/components/makeup-timeline';
import { bySentDay } from '@/domain/items/makeup';
import type { Item } from '@/domain/types';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chips';
import { Row } from '@/ui/layout';

const STEP = 6;

/** The sessions of all the character's parts, former ones too, on one timeline. */
export function MakeupHistory({ linked }: { linked: readonly Item[] }): ReactElement | null {
  const [shown, setShown] = useState(STEP);
  const sessions = linked
    .flatMap((item) => item.makeup.map((session) => ({ ...session, id: `${item.id} ${session.id}`, item })))
    .sort(bySentDay);
  if (sessions.length === 0) return null;
  return (
    <Card
      title={t`Makeup history`}
      aside={
        sessions.length > shown && (
          <Button kind="plain" label={t`Show earlier`} onPress={() => setShown(shown + STEP)} />
        )
      }
    >
      <MakeupTimeline
        sessions={sessions.slice(-shown)}
        footer={({ item }) => (
          <Row>
            <Chip role="link" label={item.name} onPress={() => openItem(item)} />
          </Row>
        )}
      />
    </Card>
  );
}
