import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** For each cell of a `GridRow`. */
export const GRID_CELL = { flex: 1, minWidth: 0 } as const;

/** `filled` is the share of the columns that its cells take, so that those of a short last row are no wider. */
export function GridRow({ filled, children }: { filled: number; children: ReactNode }): ReactElement {
  return <View style={[styles.row, filled < 1 && { width: `${100 * filled}%` }]}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
