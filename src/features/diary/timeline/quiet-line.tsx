import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openBill, openItem } from '@/components/links';
import { Cover } from '@/components/photos/cover';
import type { EventLine } from '@/domain/diary/timeline';
import { detailOfLine, EVENT_SENTENCES, nameOfLine } from '@/domain/diary/words';
import { dotted } from '@/domain/text';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  picture: ReactNode;
  title: string;
  detail: string;
  onPress: () => void;
}

export function QuietLine({ picture, title, detail, onPress }: Props): ReactElement {
  return (
    <Touchable role="link" style={styles.line} onPress={onPress}>
      <View style={styles.picture}>{picture}</View>
      <Column gap="none" grow>
        <Text variant="small" numberOfLines={2}>
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="caption" tone="muted" numberOfLines={2} style={styles.detail}>
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

export function openLine([{ item, bill }, ...others]: EventLine): void {
  if (bill && others.length > 0) openBill(bill);
  else openItem(item);
}

/** `when` is for a list that does not say the day itself. */
export function EventRow({ line, when }: { line: EventLine; when?: string }): ReactElement {
  const [{ kind, item }] = line;
  return (
    <QuietLine
      picture={<Cover of={item} />}
      title={EVENT_SENTENCES[kind](nameOfLine(line))}
      detail={dotted(when, detailOfLine(line))}
      onPress={() => openLine(line)}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET,
    paddingVertical: 2,
    borderRadius: radius.s,
  },
  picture: { width: 32, height: 40, borderRadius: radius.s, overflow: 'hidden' },
  detail: { fontWeight: '400' },
});
