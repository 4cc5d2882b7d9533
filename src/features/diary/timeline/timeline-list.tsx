import { plural } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Timeline } from '@/domain/diary/timeline';
import { formatPeriod, monthOf, type Period } from '@/domain/periods';
import type { Day } from '@/domain/types';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { LongList } from '@/ui/long-list';
import { READABLE_COLUMN, useBottomPadding } from '@/ui/screen';
import { Text } from '@/ui/text';
import { textWidth } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { formatLongDay, formatWeekday } from '../dates';
import { EntryBlock } from './entry-block';
import { EventRow } from './quiet-line';
import { rowsOf, type DayRow, type TimelineRow } from './rows';

const DAYS_AT_ONCE = 40;

const keyOf = ({ key }: TimelineRow) => key;

const describeRest = (count: number) => plural(count, { other: '# more on this day' });

function MonthHeading({ month }: { month: Period }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="m" style={[READABLE_COLUMN, styles.month]}>
      <Text variant="heading" level={2} style={styles.monthName}>
        {formatPeriod(month)}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

/** The day's number stands in the margin, beside its first row. */
function Dated({
  row: { day, startsDay, type },
  children,
}: {
  row: DayRow;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row
      gap="m"
      style={[
        READABLE_COLUMN,
        styles.row,
        startsDay && (type === 'entry' ? styles.startsWithEntry : styles.startsDay),
      ]}
    >
      <View style={styles.margin}>
        {startsDay && (
          <View accessible role="heading" aria-level={3} aria-label={formatLongDay(day)} style={styles.day}>
            <Text variant="heading" tone={type === 'entry' ? 'accent' : 'muted'}>
              {Number(day.slice(8))}
            </Text>
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.weekday}>
              {formatWeekday(day)}
            </Text>
          </View>
        )}
      </View>
      <Column grow>{children}</Column>
    </Row>
  );
}

interface Props {
  timeline: Timeline;
  /** The month to open at. Later ones lie above it. */
  from?: Period;
  header?: ReactElement | null;
  empty: ReactElement;
}

export function TimelineList({ timeline, from, header, empty }: Props): ReactElement {
  const styles = useStyles();
  const { days } = timeline;
  const [laterDays] = useState(() => days.filter((day) => from && monthOf(day) > from).length);
  const [dayCount, setDayCount] = useState(laterDays + DAYS_AT_ONCE);
  const [unfolded, setUnfolded] = useState<Day[]>([]);
  const rows = useMemo(
    () => rowsOf(timeline, days.slice(0, dayCount), unfolded),
    [timeline, days, dayCount, unfolded],
  );
  const [firstRow] = useState(() => (laterDays > 0 ? rows.findIndex(({ key }) => key === from) : undefined));
  const paddingBottom = useBottomPadding();

  function draw(row: TimelineRow) {
    if (row.type === 'month') return <MonthHeading month={row.key} />;
    return (
      <Dated row={row}>
        {row.type === 'entry' && <EntryBlock entry={row.entry} />}
        {row.type === 'event' && <EventRow line={row.line} />}
        {row.type === 'more' && (
          <Button
            kind="plain"
            label={describeRest(row.count)}
            style={styles.more}
            onPress={() => setUnfolded([...unfolded, row.day])}
          />
        )}
      </Dated>
    );
  }

  return (
    <LongList
      rows={rows}
      rowHeight={160}
      keyOf={keyOf}
      typeOf={({ type }) => type}
      firstRow={firstRow}
      onNearEnd={() => dayCount < days.length && setDayCount(dayCount + DAYS_AT_ONCE)}
      padding={{ paddingBottom }}
      header={<View style={READABLE_COLUMN}>{header}</View>}
      empty={empty}
    >
      {draw}
    </LongList>
  );
}

const useStyles = makeStyles((palette) => ({
  month: { paddingHorizontal: space.l, paddingTop: space.xl, paddingBottom: space.xs },
  monthName: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: palette.line },
  row: { alignItems: 'flex-start', paddingLeft: space.m, paddingRight: space.l },
  startsDay: { paddingTop: space.s },
  startsWithEntry: { paddingTop: space.l },
  margin: { width: textWidth(36) },
  day: { alignItems: 'center' },
  weekday: { marginTop: -2, fontWeight: '400' },
  more: { alignSelf: 'flex-start', marginLeft: -space.s },
}));
