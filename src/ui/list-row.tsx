import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text, type Tone } from './text';
import { textWidth } from './text-scale';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** At the row's end. A chevron unless something else, or null, is given. It must not be tappable itself. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, icon, tone = 'text', trailing, ...rest }: Props): ReactElement {
  return (
    <Touchable {...rest} style={styles.row}>
      {icon && <Icon glyph={icon} tone={tone === 'text' ? 'muted' : tone} />}
      <Column gap="none" style={styles.words}>
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? <Icon glyph={ChevronRight} tone="muted" size={18} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    // With large text the row's end goes under its words.
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.m,
    minHeight: 48,
    paddingVertical: 6,
    borderRadius: radius.s,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(88) },
});
