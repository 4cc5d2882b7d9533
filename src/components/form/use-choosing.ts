import { useState } from 'react';
import { toggled } from '@/ui/chips';
import { confirmDiscard } from './confirm-discard';

export interface ChoosingProps<Value> {
  value: readonly Value[];
  /** Called on Done, if the choice differs from `value`. */
  onChange: (chosen: Value[]) => unknown;
  onClose: () => void;
  /** A tick replaces the one before it. */
  isSingle?: boolean;
}

interface Choosing<Value> {
  chosen: Value[];
  toggle(value: Value): void;
  done(): void;
  close(): Promise<void>;
}

/** The ticks in a picker. Only Done hands them over, and closing asks before it drops them. */
export function useChoosing<Value>({
  value,
  onChange,
  onClose,
  isSingle,
}: ChoosingProps<Value>): Choosing<Value> {
  const [chosen, setChosen] = useState([...value]);
  const isChanged = () =>
    chosen.length !== value.length || new Set([...chosen, ...value]).size > value.length;
  return {
    chosen,
    toggle: (one) => setChosen((latest) => (isSingle ? [one] : toggled(latest, one))),
    done() {
      onClose();
      if (isChanged()) onChange(chosen);
    },
    async close() {
      if (!isChanged() || (await confirmDiscard())) onClose();
    },
  };
}
