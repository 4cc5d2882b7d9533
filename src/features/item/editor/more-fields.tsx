import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Item } from '@/domain/types';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

/** Keeps tags, notes and characters out of the way until they are asked for or hold something. */
export function MoreFields({ children }: { children: ReactNode }): ReactNode {
  const isFilled = useWatch({
    compute: ({ tags, notes, ocIds }: Item) => tags.length + notes.length + ocIds.length > 0,
  });
  const [isOpen, setOpen] = useState(false);
  if (isFilled && !isOpen) setOpen(true);
  if (isOpen) return children;
  return (
    <Row>
      <Button
        kind="plain"
        icon={ChevronDown}
        label={t`Tags, notes and characters`}
        onPress={() => setOpen(true)}
      />
    </Row>
  );
}
