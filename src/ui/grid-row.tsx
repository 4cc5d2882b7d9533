import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** One row of a grid. Each cell takes its share with `GRID_CELL`, and those of a short last row are no wider. */
export function GridRow({ columns, children }: { columns: number; children: ReactElement[] }): ReactElement {
  return (
    <View
      style={[styles.row, children.length < columns && { width: `${(100 * children.length) / columns}%` }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

export const GRID_CELL = { flex: 1, minWidth: 0 } as const;
