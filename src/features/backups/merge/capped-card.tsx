import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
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
  const [shown, setShown] = useState(FIRST_SHOWN);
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
      {entries.slice(0, shown).map(row)}
      {entries.length > shown && (
        <Button kind="plain" label={t`Show more`} onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
      {children}
    </Card>
  );
}
