import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPeriod, type Period } from '@/domain/periods';
import { Row } from '@/ui/layout';
import { Text, type Tone } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  month: Period;
  figure: string;
  tone: Tone;
  detail?: string;
  /** Parts of the bar's length: one solid, and a paler one after it. */
  solid: number;
  pale?: number;
  onPress: () => void;
}

export function MonthRow({ month, figure, tone, detail, solid, pale = 0, onPress }: Props): ReactElement {
  const styles = useStyles();
  const fill = [styles.fill, tone === 'red' && styles.over];
  return (
    <Touchable
      role="link"
      aria-label={[`${formatPeriod(month)}: ${figure}`, detail].filter(Boolean).join(', ')}
      style={styles.month}
      onPress={onPress}
    >
      <Row spread wrap gap="xs">
        <Text variant="small">{formatPeriod(month)}</Text>
        <Text variant="label" tone={tone}>
          {figure}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[fill, { width: `${solid * 100}%` }]} />
        <View style={[fill, styles.pale, { width: `${pale * 100}%` }]} />
      </View>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  month: {
    gap: space.xs,
    minHeight: TARGET,
    paddingBottom: space.s,
    justifyContent: 'center',
    borderRadius: radius.s,
  },
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.tints.accent.ground,
  },
  fill: { height: 6, backgroundColor: palette.accent },
  over: { backgroundColor: palette.tints.red.ink },
  pale: { opacity: 0.45 },
}));
