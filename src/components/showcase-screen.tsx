import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Character, Item } from '@/domain/types';
import { forwardDroppedPictures } from '@/platform/photos/picker';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { useRoom } from '@/ui/room';
import { goBack, Page, useBottomPadding } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { WhileFocused } from '@/ui/while-focused';
import { PORTRAIT } from './photos/cover';
import { PhotoCarousel } from './photos/photo-carousel';
import { PhotoViewer } from './photos/photo-viewer';

/** Of the window's height, so that the name shows under a tall photo and a 3:4 one fills a phone’s width. */
const MAX_PICTURE = 2 / 3;
const DRAWING_HEIGHT = 240;
const BAR_HEIGHT = 60;
const ROOM_FOR_TWO_COLUMNS = 720;

interface Props {
  title: string;
  /** Whose photos lead the page. */
  pictured: Item | Character;
  onEdit: () => void;
  children: ReactNode;
}

/** The page of an item or a character. Its pictures lead: on top, or beside the rest where there is room. */
export function ShowcaseScreen({ title, pictured, onEdit, children }: Props): ReactElement {
  const styles = useStyles();
  const isWide = useRoom() >= ROOM_FOR_TWO_COLUMNS;
  // Held here, so that the zoom stays open when a turn of the device moves the pictures.
  const [zoomed, setZoomed] = useState<number | null>(null);
  const picture = <PhotoCarousel of={pictured} name={title} onZoom={setZoomed} />;
  const { width, height } = useWindowDimensions();
  const pictureHeight =
    pictured.photoIds.length > 0 ? Math.min(width / PORTRAIT, height * MAX_PICTURE) : DRAWING_HEIGHT;
  const [isScrolled, setScrolled] = useState(false);
  // Over words rather than the picture, the buttons need a ground of their own.
  const isTitled = isScrolled && !isWide;
  const paddingBottom = useBottomPadding();
  return (
    <Page title={title}>
      <WhileFocused effect={() => forwardDroppedPictures(onEdit)} />
      <Row
        spread
        pointerEvents="box-none"
        style={[styles.bar, isWide ? styles.wide : styles.floating, isTitled && styles.titled]}
      >
        <IconButton kind="outline" label={t`Back`} icon={ChevronLeft} onPress={goBack} style={styles.round} />
        {isTitled && (
          <Text aria-hidden variant="heading" numberOfLines={1} style={styles.body}>
            {title}
          </Text>
        )}
        <Button kind="outline" label={t`Edit`} onPress={onEdit} style={styles.round} />
      </Row>
      <View style={[styles.body, isWide && [styles.wide, styles.columns]]}>
        {isWide && <View style={styles.pictureBeside}>{picture}</View>}
        <ScrollView
          style={styles.body}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setScrolled(nativeEvent.contentOffset.y > pictureHeight - BAR_HEIGHT)
          }
          contentContainerStyle={{ paddingBottom }}
        >
          {!isWide && <View style={{ height: pictureHeight }}>{picture}</View>}
          <Column gap="l" style={[styles.words, !isWide && styles.wordsBelow]}>
            <Text variant="title" level={1} selectable style={styles.title}>
              {title}
            </Text>
            {children}
          </Column>
        </ScrollView>
      </View>
      {zoomed !== null && (
        <PhotoViewer
          label={title}
          photoIds={pictured.photoIds}
          first={zoomed}
          onClose={() => setZoomed(null)}
        />
      )}
    </Page>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { paddingHorizontal: space.l, paddingVertical: space.s },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  titled: { backgroundColor: palette.page, boxShadow: `0 1px 0 ${palette.line}` },
  round: { borderRadius: radius.round },
  body: { flex: 1 },
  wide: { width: '100%', maxWidth: 1200, alignSelf: 'center' },
  columns: { flexDirection: 'row', gap: space.s, paddingLeft: space.l },
  pictureBeside: {
    width: '42%',
    aspectRatio: PORTRAIT,
    maxHeight: '96%',
    alignSelf: 'flex-start',
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  words: { paddingHorizontal: space.l },
  wordsBelow: { paddingTop: space.l },
  title: { marginBottom: -space.s },
}));
