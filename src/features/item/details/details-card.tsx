import type { ReactElement } from 'react';
import { Facts } from '@/components/facts';
import { DETAILS_FIELDS } from '@/domain/fields';
import { detailLabel, filledDetails } from '@/domain/items/details';
import { MODULE_LABELS } from '@/domain/labels';
import type { Details, Item } from '@/domain/types';
import { Card } from '@/ui/card';

export function DetailsCard({ item, details }: { item: Item; details: Details }): ReactElement | null {
  if (filledDetails(details).length === 0) return null;
  const footLength = { ...DETAILS_FIELDS.footLength, label: () => detailLabel('footLength', item.category) };
  return (
    <Card title={MODULE_LABELS.details()}>
      <Facts fields={{ ...DETAILS_FIELDS, footLength }} of={details} />
    </Card>
  );
}
