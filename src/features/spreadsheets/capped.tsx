import { plural } from '@lingui/core/macro';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useShowMore } from '@/ui/long-lists';

const STEP = 50;

interface Props<Entry> {
  entries: readonly Entry[];
  first?: number;
  children: (entry: Entry) => ReactNode;
}

/** The start of a list of any length, and more of it on request. */
export function Capped<Entry>({ entries, first = 5, children }: Props<Entry>): ReactElement {
  const [shown, button] = useShowMore(entries, first, STEP, (more) => plural(more, { other: 'Show # more' }));
  return (
    <>
      {shown.map((entry, index) => (
        <Fragment key={index}>{children(entry)}</Fragment>
      ))}
      {button}
    </>
  );
}
