import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ErrorScrollView } from './error-scroll';
import { useFocusReturn } from './focus';
import { AboveKeyboard } from './keyboard';
import { Layer } from './layer';
import { Column, Row } from './layout';
import { isSecondTap, noteTouch } from './second-tap';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

export interface DialogProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view, side by side where they fit. */
  footer?: ReactNode;
  /** For a child that scrolls by itself, such as a long list. The dialog then takes its full height. */
  tall?: boolean;
  children?: ReactNode;
}

/** Not a `Touchable`, which would take the focus. The second of the taps that opened the dialog may land here. */
function Outside({ onTap }: { onTap: () => void }): ReactElement {
  const tap = (event: GestureResponderEvent) => isSecondTap(event) || onTap();
  const listeners =
    Platform.OS === 'web'
      ? { onClick: tap }
      : { onStartShouldSetResponder: () => true, onResponderRelease: tap };
  return <View {...listeners} onTouchStart={noteTouch} style={StyleSheet.absoluteFill} />;
}

/** Rises from the bottom on a phone and stands in the middle on anything wider. Features use `Sheet`. */
export function Dialog({
  title,
  onClose,
  footer,
  tall,
  children,
  overlay,
}: DialogProps & { overlay?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const centred = useWindowDimensions().width >= 600;
  useFocusReturn();
  return (
    <Layer label={title} onClose={onClose}>
      <AboveKeyboard
        style={[styles.scrim, centred && styles.centredScrim, { paddingTop: insets.top + space.xl }]}
      >
        <Outside onTap={onClose} />
        <View
          style={[
            styles.panel,
            tall && styles.tall,
            centred
              ? [styles.centredPanel, { marginBottom: insets.bottom + space.xl }]
              : { paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="heading" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton label={t`Close`} icon={X} onPress={onClose} />
          </Row>
          {tall ? (
            <Column grow style={[styles.body, styles.shrinking]}>
              {children}
            </Column>
          ) : (
            <ErrorScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ErrorScrollView>
          )}
          {footer && (
            <Row wrap style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </AboveKeyboard>
      {overlay}
    </Layer>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  centredScrim: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.page,
  },
  centredPanel: {
    maxWidth: 560,
    maxHeight: 820,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.line,
  },
  tall: { flexGrow: 1 },
  header: { paddingTop: space.m, paddingBottom: space.xs, paddingLeft: space.l, paddingRight: space.s },
  title: { flex: 1, paddingVertical: space.s },
  body: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.l },
  shrinking: { minHeight: 0 },
  footer: {
    justifyContent: 'flex-end',
    padding: space.l,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
}));
