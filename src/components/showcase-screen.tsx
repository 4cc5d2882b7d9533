import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { goBack, Page } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

interface Props {
  title: string;
  /** Fills the space that it is given. */
  picture: ReactNode;
  onEdit: () => void;
  children: ReactNode;
}

/** The page of an item or a character. Its pictures lead: on top, or beside the rest where there is room. */
export function ShowcaseScreen({ title, picture, onEdit, children }: Props): ReactElement {
  const isWide = useIsWide();
  const paddingBottom = useSafeAreaInsets().bottom + space.xxl;
  return (
    <Page title={title}>
      <Row
        spread
        pointerEvents="box-none"
        style={isWide ? [styles.bar, styles.wide] : [styles.bar, styles.floating]}
      >
        <IconButton kind="outline" label={t`Back`} icon={ChevronLeft} onPress={goBack} style={styles.round} />
        <Button kind="outline" label={t`Edit`} onPress={onEdit} style={styles.round} />
      </Row>
      <View style={[styles.body, isWide && [styles.wide, styles.columns]]}>
        {isWide && <View style={styles.pictureBeside}>{picture}</View>}
        <ScrollView
          style={styles.body}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
        >
          {!isWide && <View style={styles.pictureAbove}>{picture}</View>}
          <Column gap="l" style={[styles.words, !isWide && styles.wordsBelow]}>
            <Text variant="title" level={1} selectable style={styles.title}>
              {title}
            </Text>
            {children}
          </Column>
        </ScrollView>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.l, paddingVertical: space.m },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  round: { borderRadius: radius.round },
  body: { flex: 1 },
  wide: { width: '100%', maxWidth: 1200, alignSelf: 'center' },
  columns: { flexDirection: 'row', gap: space.s, paddingLeft: space.l },
  pictureBeside: {
    width: '45%',
    aspectRatio: 4 / 5,
    maxHeight: '96%',
    alignSelf: 'flex-start',
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  pictureAbove: { width: '100%', aspectRatio: 1.1, maxHeight: 480 },
  words: { paddingHorizontal: space.l },
  wordsBelow: { paddingTop: space.l },
  title: { marginBottom: -space.s },
});
