import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius } from './tokens';

interface TickProps {
  checked: boolean;
  /** Stands for something that gets done, rather than chosen. */
  task?: boolean;
}

/** The look of a checkbox, for a tappable parent that carries the role. */
export function Tick({ checked, task }: TickProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tick, checked && (task ? styles.done : styles.ticked)]}>
      {checked && <Icon glyph={Check} tone="page" size={16} />}
    </View>
  );
}

/** The look of a radio button, for a tappable parent that carries the role. */
export function Dot({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, checked && styles.dotted]} />;
}

interface RadioProps {
  label: string;
  detail?: string;
  /** Before the dot, such as an amount. */
  figure?: string;
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({ label, figure, checked, ...row }: RadioProps): ReactElement {
  const trailing = (
    <>
      {figure ? <Text variant="label">{figure}</Text> : null}
      <Dot checked={checked} />
    </>
  );
  return <ListRow {...row} role="radio" aria-checked={checked} title={label} trailing={trailing} />;
}

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, detail, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      detail={detail}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  tick: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: palette.muted,
    backgroundColor: palette.card,
  },
  ticked: { borderColor: palette.accent, backgroundColor: palette.accent },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: palette.muted,
    backgroundColor: palette.card,
  },
  dotted: { borderWidth: 6, borderColor: palette.accent },
  done: { borderColor: palette.tints.green.ink, backgroundColor: palette.tints.green.ink },
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.round,
    backgroundColor: palette.edge,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: palette.card },
}));
