import { t } from '@lingui/core/macro';
import { router, useFocusEffect } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setPageTitle } from '@/platform/page';
import { IconButton } from './button';
import { ErrorScrollView } from './error-scroll';
import { useScreenFocus } from './focus';
import { FormScrollView } from './keyboard';
import { Column, Row } from './layout';
import { Text } from './text';
import { textWidth } from './text-scale';
import { makeStyles } from './theme';
import { READABLE_WIDTH, space } from './tokens';

/** Back, or to the Gallery from a page that was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen's own column, for the rows of a child that has its margins. */
export const READABLE_COLUMN: ViewStyle = { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' };

/** For the end of whatever scrolls to the window's foot. */
export const useBottomPadding = (): number => useSafeAreaInsets().bottom + space.xxl;

export function BackButton(): ReactElement {
  return <IconButton label={t`Back`} icon={ChevronLeft} onPress={goBack} />;
}

/** The bare page, for a screen that draws its own header. */
export function Page({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));
  const screen = useRef<View>(null);
  useScreenFocus(screen);
  return (
    <View ref={screen} role="main" tabIndex={-1} style={styles.page}>
      {children}
    </View>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** Before the title: `<BackButton />` on a screen that is not a tab. The title is then smaller. */
  leading?: ReactNode;
  actions?: ReactNode;
  maxWidth?: number;
  /** False for a child that scrolls by itself, such as a long list. It then brings its own padding. */
  scroll?: boolean;
  /** For such a child: it gets the margins too, so that a wheel turns it from there, and centres its own rows. */
  withMargins?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  leading,
  actions,
  maxWidth = READABLE_WIDTH,
  scroll = true,
  withMargins,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const column = [styles.column, { maxWidth }];
  return (
    <Page title={title}>
      <Row wrap style={[column, styles.header, Boolean(leading) && styles.smallHeader]}>
        {leading}
        <Column gap="none" style={styles.titles}>
          <Text variant={leading ? 'heading' : 'title'} level={1} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subtitle" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {scroll ? (
        <ErrorScrollView
          as={FormScrollView}
          contentContainerStyle={[column, styles.content, { paddingBottom }]}
        >
          {children}
        </ErrorScrollView>
      ) : (
        <View style={[!withMargins && column, styles.fill]}>{children}</View>
      )}
    </Page>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    justifyContent: 'flex-end',
    alignContent: 'center',
    minHeight: 68,
    paddingHorizontal: space.l,
    paddingTop: space.l,
    paddingBottom: space.s,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(88) },
  smallHeader: { minHeight: 60, paddingLeft: space.s, paddingTop: space.s },
  content: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs },
  fill: { flex: 1 },
}));
