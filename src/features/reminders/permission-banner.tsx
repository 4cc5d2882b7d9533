import { t } from '@lingui/core/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { usePermission } from '@/components/notification-permission';
import { attempt } from '@/components/outcomes';
import { ASKED_TO_NOTIFY } from '@/journal/reminder-keeper';
import { notifier } from '@/platform/notifier';
import { useOwnJournal } from '@/state/services';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { updateReminders } from './reminder-upkeep';

export function PermissionBanner(): ReactElement | null {
  const journal = useOwnJournal();
  const [permission, check] = usePermission();
  const [isExplaining, setExplaining] = useState(false);
  if (permission === 'granted') return null;

  async function ask() {
    await journal.write({ device: ASKED_TO_NOTIFY.set(true) });
    await notifier.ask();
    check();
    updateReminders(journal);
  }

  const isPhone = notifier.worksWhileClosed;
  // Android would ask a second time, but someone who said no is better led to the settings.
  if (permission === 'askable' && !(isPhone && journal.snapshot.device(ASKED_TO_NOTIFY))) {
    return (
      <Banner tint="amber" icon={BellOff} title={t`Notifications are not on yet`}>
        <Button kind="plain" label={t`Allow notifications`} onPress={() => attempt(ask())} />
      </Banner>
    );
  }
  const close = () => {
    setExplaining(false);
    check();
    updateReminders(journal);
  };
  return (
    <>
      <Banner
        tint="amber"
        icon={BellOff}
        title={t`Notifications are turned off`}
        detail={t`No reminder can reach you. What is due still shows under Waiting.`}
      >
        <Button
          kind="plain"
          label={t`Open system settings`}
          onPress={() => (isPhone ? attempt(Linking.openSettings()) : setExplaining(true))}
        />
      </Banner>
      {isExplaining && (
        <Sheet
          title={t`Allow notifications`}
          onClose={close}
          footer={<Button kind="primary" label={t`Done`} onPress={close} />}
        >
          <Text>{t`A page cannot open the browser’s settings for you. Press the icon at the start of the address bar, open the site’s settings, and set Notifications to Allow.`}</Text>
          <Text>{t`In Safari they are under Settings, Websites, Notifications.`}</Text>
        </Sheet>
      )}
    </>
  );
}
