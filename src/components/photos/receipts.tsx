import { plural } from '@lingui/core/macro';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { PURCHASE_FIELDS } from '@/domain/fields';
import type { Id } from '@/domain/types';
import { Chip } from '@/ui/chips';
import { Row } from '@/ui/layout';
import { PhotoViewer } from './photo-viewer';

/** They hold prices and addresses, so no page shows them before a tap. */
export function Receipts({ of: { receiptIds } }: { of: { receiptIds: readonly Id[] } }): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  const count = receiptIds.length;
  if (count === 0) return null;
  return (
    <Row>
      <Chip
        icon={Receipt}
        label={plural(count, { one: '# receipt', other: '# receipts' })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PhotoViewer
          label={PURCHASE_FIELDS.receiptIds.label()}
          photoIds={receiptIds}
          first={0}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}
