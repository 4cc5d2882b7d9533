import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

interface Props {
  title: string;
  message: string;
  /** The technical reason, for a report. */
  cause?: string;
  children: ReactNode;
}

/** Stands in for a screen that cannot be shown. It needs no open journal. */
export function Notice({ title, message, cause, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      role="main"
      style={styles.page}
      contentContainerStyle={[
        styles.centre,
        { paddingTop: top + space.xl, paddingBottom: bottom + space.xl },
      ]}
    >
      <Column gap="l" style={styles.words}>
        <Text variant="title" level={1}>
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
        {children}
        {cause && (
          <Text variant="small" tone="muted" selectable>
            {cause.replace(/^(Error: )+/, '')}
          </Text>
        )}
      </Column>
    </ScrollView>
  );
}

export function NotFound(): ReactElement {
  return (
    <Notice
      title={t`This is not in your journal`}
      message={t`It may have been removed, or the link may be from another device.`}
    >
      <Button kind="primary" label={t`Back to the Gallery`} onPress={() => router.dismissTo('/')} />
    </Notice>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { backgroundColor: palette.page },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  words: { width: '100%', maxWidth: 420 },
}));
