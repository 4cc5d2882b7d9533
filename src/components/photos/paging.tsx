import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from '@/ui/button';

export const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface Props extends Pick<ComponentProps<typeof IconButton>, 'kind' | 'style'> {
  step: -1 | 1;
  onTurn: (step: number) => unknown;
}

/** Leads to the previous photo or the next. */
export function TurnButton({ step, onTurn, ...look }: Props): ReactElement {
  const [label, icon] = step < 0 ? [t`Previous photo`, ChevronLeft] : [t`Next photo`, ChevronRight];
  return <IconButton {...look} repeats label={label} icon={icon} onPress={() => onTurn(step)} />;
}
