import { isValidElement, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  title?: string;
  /** Stands opposite the title: a button or a few words. */
  aside?: ReactNode;
  /** For rows that bring their own height, such as `ListRow`. */
  tight?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, aside, tight, style, children }: Props): ReactElement {
  const styles = useStyles();
  const endsInButton = isValidElement(aside) && aside.type === Button;
  // A control brings its own height. Words keep their distance also where they wrap.
  const hasOnlyWords = !isValidElement(aside) || aside.type === Text;
  return (
    <Column
      gap={tight ? 'none' : 'm'}
      role={title ? 'group' : undefined}
      aria-label={title}
      style={[styles.card, tight && styles.tight, style]}
    >
      {title && (
        <Row
          spread
          wrap
          style={[
            styles.header,
            hasOnlyWords && styles.padded,
            tight && styles.tightHeader,
            endsInButton && styles.flush,
          ]}
        >
          <Text variant="heading" level={2} style={[styles.title, !hasOnlyWords && styles.padded]}>
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    padding: space.l,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  tight: { paddingVertical: space.s },
  // As tall with a button as without one.
  header: { minHeight: 44, alignContent: 'center', marginVertical: -space.s, rowGap: 0 },
  padded: { paddingVertical: space.s },
  tightHeader: { marginVertical: 0 },
  // A plain button's word lines up with the card's text, and its padding reaches into the margin.
  flush: { marginRight: -space.s },
  title: { flexShrink: 1 },
}));
