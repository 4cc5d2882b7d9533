import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { useColumnCount } from './room';

/** The `maxWidth` of a screen that holds `TwoColumns`. */
export const WIDE_PAGE = 1120;

const MIN_COLUMN_WIDTH = 380;

/** Two stacks of cards, side by side where there is room and both have something to show. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const hasRoom = useColumnCount(MIN_COLUMN_WIDTH, 1) > 1;
  return (
    <Column gap="l" style={hasRoom && styles.beside}>
      {[first, second].map(
        (cards, index) =>
          Children.toArray(cards).length > 0 && (
            <Column key={index} gap="l" grow={hasRoom}>
              {cards}
            </Column>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } });
