import type { ReactElement, ReactNode } from 'react';
import { View, type TextStyle, type ViewStyle } from 'react-native';
import { useErrorMark } from './error-scroll';
import { Text, textSize } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';

const SPACED = { gap: space.xs };

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  const note = error ?? hint;
  const view = useErrorMark(error);
  return (
    <View ref={view} collapsable={false} style={SPACED}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="small" tone={error ? 'red' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** The box that every input shares. */
export const useInputStyles: () => Record<'box' | 'invalid', TextStyle & ViewStyle> = makeStyles(
  (palette) => ({
    box: {
      // 16, since Safari zooms in on anything smaller.
      fontSize: textSize(16, 22).fontSize,
      minHeight: TARGET,
      minWidth: 0,
      paddingHorizontal: space.m,
      paddingVertical: space.s,
      borderRadius: radius.m,
      borderWidth: 1,
      borderColor: palette.edge,
      backgroundColor: palette.card,
      color: palette.text,
    },
    invalid: { borderColor: palette.tints.red.ink },
  }),
);
