import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

interface Props {
  label: string;
  isFilled: boolean;
  children: ReactNode;
}

/** Keeps fields out of the way until they are asked for or hold something. They never fold again. */
export function FoldedFields({ label, isFilled, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (isFilled && !isOpen) setOpen(true);
  if (isOpen) return children;
  return (
    <Row>
      <Button kind="plain" icon={ChevronDown} label={label} onPress={() => setOpen(true)} />
    </Row>
  );
}
