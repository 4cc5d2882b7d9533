import type { ReactElement } from 'react';
import { Facts } from '@/components/facts';
import { CREATION_FIELDS } from '@/domain/fields';
import { MODULE_LABELS } from '@/domain/labels';
import type { Creation } from '@/domain/types';
import { Card } from '@/ui/card';

export function CreationCard({ creation }: { creation: Creation }): ReactElement {
  return (
    <Card title={MODULE_LABELS.creation()}>
      <Facts fields={CREATION_FIELDS} of={creation} />
    </Card>
  );
}
