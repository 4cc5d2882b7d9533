import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { leaveSample, useSession } from '@/state/services';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

function leave() {
  leaveSample();
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function SampleBanner(): ReactElement | null {
  const styles = useStyles();
  const isOpen = useSession(({ sample }) => sample !== null);
  if (!isOpen) return null;
  return (
    <Row role="region" aria-label={t`Sample collection`} style={styles.bar}>
      <Text
        variant="strip"
        tone="accent"
        style={styles.words}
      >{t`Sample collection. Nothing here is kept.`}</Text>
      <Button kind="plain" label={t`Leave`} aria-label={t`Leave the sample`} onPress={leave} />
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { paddingLeft: space.l, paddingRight: space.s, backgroundColor: palette.tints.accent.ground },
  words: { flex: 1 },
}));
