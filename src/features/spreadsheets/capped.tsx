import { plural } from '@lingui/core/macro';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/ui/button';

const STEP = 50;

interface Props<Entry> {
  entries: readonly Entry[];
  first?: number;
  children: (entry: Entry) => ReactNode;
}

/** The start of a list of any length, and more of it on request. */
export function Capped<Entry>({ entries, first = 5, children }: Props<Entry>): ReactElement {
  const [shown, setShown] = useState(first);
  const more = Math.min(STEP, entries.length - shown);
  return (
    <>
      {entries.slice(0, shown).map((entry, index) => (
        <Fragment key={index}>{children(entry)}</Fragment>
      ))}
      {more > 0 && (
        <Button
          kind="plain"
          label={plural(more, { other: 'Show # more' })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
