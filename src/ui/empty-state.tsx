import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { textWidth } from './text-scale';
import { space } from './tokens';

interface Props {
  picture?: ReactNode;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: Props): ReactElement {
  return (
    <Column style={styles.state}>
      {picture}
      <Text variant="heading" level={2} style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      <Column gap="s" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 420,
    paddingVertical: space.xxl,
    paddingHorizontal: space.l,
  },
  centred: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: textWidth(300), marginTop: space.s },
});
