import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/ui/card';
import { useShowMore } from '@/ui/long-lists';
import { Text } from '@/ui/text';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface Props<Entry> {
  title: string;
  hint?: string;
  entries: readonly Entry[];
  row: (entry: Entry) => ReactElement;
  children?: ReactNode;
}

/** A list of any length that starts short. Nothing for an empty one. */
export function CappedCard<Entry>({
  title,
  hint,
  entries,
  row,
  children,
}: Props<Entry>): ReactElement | null {
  const [shown, more] = useShowMore(entries, FIRST_SHOWN, MORE_SHOWN);
  if (entries.length === 0) return null;
  return (
    <Card
      title={title}
      aside={
        <Text variant="label" tone="muted">
          {entries.length}
        </Text>
      }
    >
      {hint && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
      {shown.map(row)}
      {more}
      {children}
    </Card>
  );
}
