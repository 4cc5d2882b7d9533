import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/ui/badge';
import { space } from '@/ui/tokens';

/** In a photo's corner: how many more there are than are shown. */
export function MoreBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={styles.corner}>
      <Badge tint="neutral" label={`+${count}`} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: space.s, bottom: space.s } });
