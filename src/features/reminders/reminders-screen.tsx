import { plural, t } from '@lingui/core/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useChangeSettings } from '@/components/change-settings';
import { useDeviceValue } from '@/components/device-value';
import { openBill } from '@/components/links';
import { attempt } from '@/components/outcomes';
import { LEAD_DAYS, settingsSchema } from '@/domain/settings';
import { formatReminderTime, REMINDER_KIND_LABELS, reminderText } from '@/domain/waiting/reminder-text';
import { MAX_SCHEDULED, remindedDates } from '@/domain/waiting/reminders';
import { openFile } from '@/platform/files';
import { notifier } from '@/platform/notifier';
import { PRICE_MASK, usePricesHidden } from '@/state/money';
import { useServices } from '@/state/services';
import { useSnapshot } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { optionsOf } from '@/ui/chips';
import { ChoiceField } from '@/ui/choice-field';
import { DateField } from '@/ui/date-field';
import { ListRow } from '@/ui/list-row';
import { BackButton, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SwitchRow } from '@/ui/toggles';
import { CALENDAR_EVENTS, calendarOf, eventsToCancel } from './calendar';
import { PermissionBanner } from './permission-banner';

function Timing(): ReactElement {
  const settings = useSnapshot().settings;
  const change = useChangeSettings();
  const [time, setTime] = useState<string | null>(settings.remindTime);
  const isTime = (remindTime: string | null): remindTime is string =>
    settingsSchema.isValidSync({ ...settings, remindTime });
  const leads = LEAD_DAYS.map((days) => ({
    value: days,
    label: plural(days, { 0: 'Same day', one: '# day before', other: '# days before' }),
  }));
  return (
    <Card title={t`When`}>
      <ChoiceField
        label={t`Lead time`}
        options={leads}
        value={settings.leadDays}
        onChange={(leadDays) => change({ leadDays })}
      />
      <DateField
        mode="time"
        label={t`Time of day`}
        error={isTime(time) ? undefined : t`Enter a whole time`}
        value={time}
        onChange={(remindTime) => {
          setTime(remindTime);
          if (isTime(remindTime)) void change({ remindTime });
        }}
      />
    </Card>
  );
}

export function RemindersScreen(): ReactElement {
  const { journal, isSample } = useServices();
  const { items, settings } = useSnapshot();
  const change = useChangeSettings();
  const mask = usePricesHidden() ? PRICE_MASK : undefined;
  const { reminderFlags } = settings;
  const today = useToday();
  const dates = remindedDates(items, settings, today);
  const plan = dates.filter(({ at }) => at > journal.now());
  const later = plan.length - MAX_SCHEDULED;
  const [earlier, remember] = useDeviceValue(CALENDAR_EVENTS);
  const cancelled = eventsToCancel(earlier, dates, today);
  const hasEvents = dates.length + cancelled.length > 0;

  async function addToCalendar() {
    const { content, events } = calendarOf(dates, cancelled, settings, journal.now());
    remember(events);
    await openFile({ name: 'doll-journal-reminders.ics', type: 'text/calendar', content });
  }

  const calendarButton = (
    <>
      <Button
        icon={CalendarPlus}
        label={t`Add to calendar`}
        disabled={!hasEvents}
        onPress={() => attempt(addToCalendar())}
      />
      <Text
        variant="small"
        tone="muted"
      >{t`Adding the file again updates its events, and cancels those that you have paid since.`}</Text>
    </>
  );

  return (
    <Screen title={t`Reminders`} leading={<BackButton />}>
      {isSample ? (
        <Banner icon={Info} title={t`The sample collection sends no reminders`} />
      ) : (
        <PermissionBanner />
      )}
      {!notifier.worksWhileClosed && !isSample && (
        <Card title={t`A browser cannot notify while it is closed`}>
          <Text>{t`Reminders show only while this page is open. To be sure of them, put them in your calendar.`}</Text>
          {calendarButton}
        </Card>
      )}
      <Card tight title={t`Remind me of`}>
        {optionsOf(REMINDER_KIND_LABELS).map(({ value: kind, label }) => (
          <SwitchRow
            key={kind}
            label={label}
            value={reminderFlags[kind]}
            onChange={(isOn) =>
              change({ reminderFlags: { ...journal.snapshot.settings.reminderFlags, [kind]: isOn } })
            }
          />
        ))}
      </Card>
      <Timing />
      <Card tight={plan.length > 0} title={t`Scheduled next`}>
        {plan.length === 0 && (
          <Text tone="muted">{t`Nothing yet. Give a final payment, a shipping fee or a delivery its date, and it appears here.`}</Text>
        )}
        {plan.slice(0, MAX_SCHEDULED).map((reminder) => (
          <ListRow
            key={reminder.id}
            role="link"
            title={formatReminderTime(reminder.at)}
            detail={reminderText(reminder, settings, mask)}
            onPress={() => openBill(reminder.bill)}
          />
        ))}
        {later > 0 && (
          <Text variant="small" tone="muted">
            {plural(later, { one: '# more follows as these pass.', other: '# more follow as these pass.' })}
          </Text>
        )}
      </Card>
      {notifier.worksWhileClosed && !isSample && hasEvents && calendarButton}
    </Screen>
  );
}
