import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { inkOf, Text, type Tone } from './text';
import { makeStyles, usePalette } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  primary: 'onAccent',
  tinted: 'accent',
  outline: 'text',
  dashed: 'accent',
  plain: 'accent',
  danger: 'red',
} satisfies Record<string, Tone>;

export type ButtonKind = keyof typeof TONES;

interface Props extends TouchableProps {
  label: string;
  kind?: ButtonKind;
  icon?: Glyph;
  busy?: boolean;
  /** Narrower, for the end of a row. */
  snug?: boolean;
}

export function Button({
  label,
  kind = 'tinted',
  icon,
  busy = false,
  snug,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const ink = inkOf(usePalette(), TONES[kind]);
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={busy || rest.disabled}
      style={[styles.base, styles.padded, snug && styles.snug, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon glyph={icon} tone={TONES[kind]} size={18} />
      )}
      <Text variant="strong" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconProps extends Omit<Props, 'busy' | 'snug'> {
  icon: Glyph;
  /** Shown in a corner when above 0. The label must say it too. */
  count?: number;
}

export function IconButton({
  label,
  icon,
  kind = 'plain',
  count = 0,
  style,
  ...rest
}: IconProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.base, styles[kind], styles.square, style]}>
      <Icon glyph={icon} tone={kind === 'plain' ? 'text' : TONES[kind]} size={22} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" tone="onAccent">
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    borderRadius: radius.m,
  },
  padded: { paddingHorizontal: space.l, paddingVertical: space.xs },
  snug: { paddingHorizontal: space.m },
  square: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.accent },
  tinted: { backgroundColor: palette.tints.accent.ground },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.accent },
  plain: { paddingHorizontal: space.s },
  danger: { backgroundColor: palette.tints.red.ground },
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    padding: 2,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
}));
