import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { textWidth } from './text-scale';
import { usePalette } from './theme';
import { radius, space, type Tint } from './tokens';

interface Props {
  title: string;
  detail?: string;
  tint?: Tint;
  icon?: Glyph;
  /** Plain buttons. They move under the text where there is no room beside it. */
  children?: ReactNode;
}

export function Banner({ title, detail, tint = 'neutral', icon, children }: Props): ReactElement {
  const backgroundColor = usePalette().tints[tint].ground;
  return (
    <Row wrap role={tint === 'red' ? 'alert' : undefined} style={[styles.banner, { backgroundColor }]}>
      <Row gap="m" style={[styles.message, Boolean(detail) && styles.long]}>
        {icon && <Icon glyph={icon} tone={tint} />}
        <Column grow gap="none">
          <Text variant="label" tone={tint}>
            {title}
          </Text>
          {detail ? (
            <Text variant="small" tone={tint}>
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children && (
        <Row wrap gap="xs" style={styles.actions}>
          {children}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { rowGap: 0, justifyContent: 'flex-end', paddingHorizontal: space.m, borderRadius: radius.m },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(180), paddingVertical: space.m },
  long: { flexBasis: textWidth(260) },
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
});
