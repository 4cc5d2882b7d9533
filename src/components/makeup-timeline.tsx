import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/domain/days';
import { MAKEUP_FIELDS } from '@/domain/fields';
import { bySentDay } from '@/domain/items/makeup';
import { dotted } from '@/domain/text';
import type { MakeupSession } from '@/domain/types';
import { describeMakeupWait } from '@/domain/waiting/waits';
import { useToday } from '@/state/today';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Facts } from './facts';
import { PhotoThumbs } from './photos/photo-thumbs';
import { Receipts } from './photos/receipts';

interface Props<Session> {
  sessions: readonly Session[];
  /** Beside a session's heading. */
  aside?: (session: Session) => ReactNode;
  /** Under a session. */
  footer?: (session: Session) => ReactNode;
}

/** Sessions in the order in which they were sent, those with no date first. */
export function MakeupTimeline<Session extends MakeupSession>({
  sessions,
  aside,
  footer,
}: Props<Session>): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const ordered = [...sessions].sort(bySentDay);
  return (
    <Column gap="none" role="list">
      {ordered.map((session, index) => (
        <Row key={session.id} gap="m" role="listitem" style={styles.entry}>
          <View style={styles.rail}>
            <View style={[styles.dot, session.returnedAt !== null && styles.done]} />
            {index < ordered.length - 1 && <View style={styles.line} />}
          </View>
          <Column grow style={index < ordered.length - 1 && styles.spaced}>
            <Row>
              <Column grow gap="none">
                <Text variant="strong">{session.artist || t`Artist not named`}</Text>
                <Text variant="small" tone="muted">
                  {dotted(session.sentAt && formatDay(session.sentAt), describeMakeupWait(session, today))}
                </Text>
              </Column>
              {aside?.(session)}
            </Row>
            <BeforeAndAfter session={session} />
            <Facts
              fields={MAKEUP_FIELDS}
              of={session}
              only={['fee', 'depositPaid', session.returnedAt ? 'returnedAt' : 'expectedReturn', 'notes']}
            />
            <Receipts of={session} />
            {footer?.(session)}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function BeforeAndAfter({ session }: { session: MakeupSession }): ReactElement | null {
  const styles = useStyles();
  const sides = (['beforePhotoIds', 'afterPhotoIds'] as const).filter((side) => session[side].length > 0);
  if (sides.length === 0) return null;
  return (
    <Row style={styles.entry}>
      {sides.map((side) => (
        <Column key={side} grow gap="xs" style={styles.side}>
          <Text variant="small" tone="muted">
            {MAKEUP_FIELDS[side].label()}
          </Text>
          <PhotoThumbs photoIds={session[side]} label={MAKEUP_FIELDS[side].label()} />
        </Column>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  entry: { alignItems: 'stretch' },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: 6 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.tints.violet.ink,
  },
  done: { backgroundColor: palette.tints.violet.ink },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
  spaced: { paddingBottom: space.xl },
  side: { maxWidth: '50%' },
}));
