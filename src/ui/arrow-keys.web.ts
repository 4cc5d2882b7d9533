import { useEffect } from 'react';
import type * as ArrowKeys from './arrow-keys';

const GROUP = '[role=radiogroup], [role=tablist]';
const MEMBER = '[role=radio], [role=tab]';

const MOVES: Record<string, (place: number) => number> = {
  ArrowLeft: (place) => place - 1,
  ArrowUp: (place) => place - 1,
  ArrowRight: (place) => place + 1,
  ArrowDown: (place) => place + 1,
  Home: () => 0,
  End: () => -1,
};

function step(event: KeyboardEvent) {
  const move = MOVES[event.key];
  const from = event.target as HTMLElement;
  const group = move && from.matches(MEMBER) && from.closest(GROUP);
  // With a modifier an arrow is the browser's Back or Forward.
  if (!group || event.altKey || event.ctrlKey || event.metaKey) return;
  event.preventDefault();
  const members = [...group.querySelectorAll<HTMLElement>(MEMBER)];
  const to = members.at(move(members.indexOf(from)) % members.length)!;
  to.focus();
  if (!group.hasAttribute('data-deliberate')) to.click();
}

export const useArrowKeys: typeof ArrowKeys.useArrowKeys = () => {
  useEffect(() => {
    addEventListener('keydown', step);
    return () => removeEventListener('keydown', step);
  }, []);
};

export const DELIBERATE: typeof ArrowKeys.DELIBERATE = { dataSet: { deliberate: true } };
