import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { INSTALMENT_FIELDS, PURCHASE_FIELDS } from '@/domain/fields';
import { INSTALMENT_KIND_LABELS } from '@/domain/labels';
import { schemaOf } from '@/domain/schema/field-kinds';
import type { Item } from '@/domain/types';
import { shipTogether, type Shipment } from '@/journal/order-edits';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { SideBySide } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FormField } from '../form/form-field';
import { FormSheet } from '../form/form-sheet';
import { announceUndo } from '../outcomes';
import { PaidSwitch } from './paid-switch';

const { amount, dueDate, paidAt } = INSTALMENT_FIELDS;
const { trackingNumber } = PURCHASE_FIELDS;
const schema = schemaOf({ amount, dueDate, paidAt, trackingNumber });

interface Props {
  items: readonly Item[];
  onShipped: () => void;
  onClose: () => void;
}

export function ShipTogetherSheet({ items, onShipped, onClose }: Props): ReactElement {
  const journal = useJournal();
  const today = useToday();
  const count = items.length;

  async function save(shipment: Shipment) {
    const undo = await shipTogether(
      journal,
      items.map(({ id }) => id),
      shipment,
      today,
    );
    announceUndo(plural(count, { other: '# items ship together' }), undo);
    onShipped();
  }

  return (
    <FormSheet<Shipment>
      title={t`Ship together`}
      schema={schema}
      initial={{ amount: null, dueDate: null, paidAt: null, trackingNumber: '' }}
      onSave={save}
      onClose={onClose}
    >
      <Text tone="muted">
        {plural(count, { other: 'One parcel for # items, which share its fee equally.' })}
      </Text>
      <SideBySide>
        <FormField
          name="amount"
          field={amount}
          label={INSTALMENT_KIND_LABELS.shipping()}
          placeholder={t`Not known yet`}
          autoFocus
        />
        <FormField name="dueDate" field={dueDate} />
      </SideBySide>
      <FormField name="trackingNumber" field={trackingNumber} />
      <PaidSwitch />
    </FormSheet>
  );
}
