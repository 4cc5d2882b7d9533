import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from './theme';
import { radius } from './tokens';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: { borderRadius: radius.round, backgroundColor: palette.tints.accent.ground },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: palette.accent },
}));
