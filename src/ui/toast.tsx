import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './icon';
import { useKeyboardHeight } from './keyboard';
import { Row } from './layout';
import { Text } from './text';
import { textWidth } from './text-scale';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

interface Action {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  action?: Action;
  /** A second line for a happy moment, and what might be done next. */
  sequel?: Action & { detail: string };
  /** A failure stays until it is dismissed or replaced. */
  failure?: boolean;
}

const useToast = create<Toast | null>(() => null);

export const dismissToast = (): void => useToast.setState(null, true);

const withdrawal = (toast: Toast) => () => void (useToast.getState() === toast && dismissToast());

/** Answers with a way to take this message back once it is no longer true. */
export function showToast(toast: Toast): () => void {
  useToast.setState(toast, true);
  AccessibilityInfo.announceForAccessibility(toast.message);
  return withdrawal(toast);
}

/** A way to take back the failure that shows now, if one does. */
export function failureWithdrawal(): (() => void) | undefined {
  const toast = useToast.getState();
  return toast?.failure ? withdrawal(toast) : undefined;
}

const useFloor = create<number>(() => 0);

/** Keeps toasts above the controls that fill this much of the window's foot. */
export function useToastFloor(height: number): void {
  useEffect(() => {
    useFloor.setState(height, true);
    return () => useFloor.setState(0, true);
  }, [height]);
}

/** At the foot of the window, or at its top over a sheet, whose buttons are at the foot. */
export function Toasts({ atTop }: { atTop: boolean }): ReactElement {
  const styles = useStyles();
  const toast = useToast();
  const { top, bottom } = useSafeAreaInsets();
  const floor = useFloor();
  const keyboard = useKeyboardHeight();
  const place = atTop ? { top: top + space.s } : { bottom: Math.max(bottom + floor, keyboard) + space.m };
  useEffect(() => {
    if (!toast || toast.failure) return;
    const timer = setTimeout(dismissToast, toast.action ? 10_000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);
  const buttonFor = ({ label, onPress }: Action) => (
    <Touchable
      style={styles.button}
      onPress={() => {
        dismissToast();
        onPress();
      }}
    >
      <Text variant="strong" tone="page">
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View role="status" pointerEvents="box-none" style={[styles.area, place]}>
      {toast && (
        <View style={[styles.toast, toast.failure && styles.failure]}>
          <Row gap="none">
            <Text variant="small" tone="page" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && buttonFor(toast.action)}
            <Touchable aria-label={t`Dismiss`} onPress={dismissToast} style={styles.button}>
              <Icon glyph={X} tone="page" size={18} />
            </Touchable>
          </Row>
          {toast.sequel && (
            <Row wrap gap="none" style={styles.sequel}>
              <Text variant="small" tone="page" style={[styles.message, styles.detail]}>
                {toast.sequel.detail}
              </Text>
              {buttonFor(toast.sequel)}
            </Row>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  area: { position: 'absolute', left: space.l, right: space.l, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    paddingLeft: space.l,
    borderRadius: radius.m,
    backgroundColor: palette.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  failure: { backgroundColor: palette.tints.red.ink },
  sequel: { marginRight: space.l, borderTopWidth: 1, borderColor: palette.muted },
  message: { flexGrow: 1, flexShrink: 1, maxWidth: 440, paddingVertical: space.m, paddingRight: space.s },
  detail: { flexBasis: textWidth(96) },
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: space.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
