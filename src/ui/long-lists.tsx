import { plural, t } from '@lingui/core/macro';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { LongList } from './long-list';
import { BackButton, goBack, Screen, useBottomPadding } from './screen';
import { space } from './tokens';

interface Rows<Row> {
  rows: readonly Row[];
  children: (row: Row) => ReactElement;
}

interface CappedProps<Row> extends Rows<Row> {
  most: number;
  /** The address of a `ListScreen` with every row. */
  all: Href;
}

/** The first rows of a list that can grow, and a way to the rest. */
export function CappedRows<Row>({ rows, most, all, children }: CappedProps<Row>): ReactElement {
  const count = rows.length;
  // The button takes the room of a row, so it never stands in for only one.
  if (count <= most + 1) return <>{rows.map(children)}</>;
  return (
    <>
      {rows.slice(0, most).map(children)}
      <Button
        kind="plain"
        role="link"
        label={plural(count, { other: 'Show all #' })}
        onPress={() => router.push(all)}
      />
    </>
  );
}

/** The start of a list, and a button that shows `step` more of it in place. `labelOf` is told how many would come. */
export function useShowMore<Row>(
  rows: readonly Row[],
  first: number,
  step: number,
  labelOf: (coming: number) => string = () => t`Show more`,
): [shown: Row[], button: ReactElement | false] {
  const [count, setCount] = useState(first);
  const coming = Math.min(step, rows.length - count);
  return [
    rows.slice(0, count),
    coming > 0 && (
      <Button key="more" kind="plain" label={labelOf(coming)} onPress={() => setCount(count + step)} />
    ),
  ];
}

interface ScreenProps<Row> extends Rows<Row> {
  title: string;
  subtitle?: string;
  keyOf: (row: Row) => string;
}

export function ListScreen<Row>({ rows, keyOf, children, ...heading }: ScreenProps<Row>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Screen {...heading} leading={<BackButton />} scroll={false}>
      <LongList
        rows={rows}
        rowHeight={72}
        keyOf={keyOf}
        padding={{ paddingHorizontal: space.l, paddingBottom }}
        empty={
          <EmptyState title={t`Nothing here now`}>
            <Button label={t`Go back`} onPress={goBack} />
          </EmptyState>
        }
      >
        {children}
      </LongList>
    </Screen>
  );
}
