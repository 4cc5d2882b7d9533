import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import FileDown from 'lucide-react-native/icons/file-down';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useChangeSettings } from '@/components/change-settings';
import { useDeviceValue } from '@/components/device-value';
import { shelvesOf } from '@/domain/items/shelves';
import { countItems } from '@/domain/labels';
import { dotted } from '@/domain/text';
import { DAMAGE } from '@/journal/recovery/damage';
import { appVersion } from '@/platform/about';
import { useSnapshot } from '@/state/snapshot';
import { Card } from '@/ui/card';
import { optionsOf } from '@/ui/chips';
import { ChoiceField } from '@/ui/choice-field';
import { ListRow } from '@/ui/list-row';
import { useIsWide } from '@/ui/room';
import { BackButton, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TwoColumns, WIDE_PAGE } from '@/ui/two-columns';
import { CurrencySheet } from './currency-sheet';
import { LanguageChoice } from './language-choice';

const THEME_LABELS = { system: () => t`System`, light: () => t`Light`, dark: () => t`Dark` };

/** `backups` is the part that the backups feature draws. */
export function SettingsScreen({ backups }: { backups: ReactNode }): ReactElement {
  const { items, entries, settings } = useSnapshot();
  const [damage] = useDeviceValue(DAMAGE);
  const change = useChangeSettings();
  const [isChoosingCurrency, setChoosingCurrency] = useState(false);
  const isWide = useIsWide();
  const count = shelvesOf(items).deleted.length;
  const entryCount = entries.filter(({ deletedAt }) => deletedAt).length;
  const deleted = [
    count > 0 && countItems(count),
    entryCount > 0 && plural(entryCount, { one: '# entry', other: '# entries' }),
  ];
  const general = (
    <>
      <Card tight>
        <ListRow
          title={t`Reminders`}
          detail={t`Final payments, shipping fees and deliveries`}
          icon={Bell}
          onPress={() => router.push('/reminders')}
        />
        <ListRow
          title={t`Currency`}
          detail={settings.currency}
          icon={Coins}
          onPress={() => setChoosingCurrency(true)}
        />
      </Card>
      <Card title={t`Appearance`}>
        <ChoiceField
          label={t`Theme`}
          options={optionsOf(THEME_LABELS)}
          value={settings.theme}
          onChange={(theme) => change({ theme })}
        />
        <LanguageChoice />
      </Card>
      <Card tight title={t`Your collection`}>
        <ListRow title={t`Import spreadsheet`} icon={FileUp} onPress={() => router.push('/import')} />
        <ListRow title={t`Export or print`} icon={FileDown} onPress={() => router.push('/export')} />
        <ListRow
          title={t`Recently deleted`}
          detail={dotted(...deleted)}
          icon={Trash}
          onPress={() => router.push('/deleted')}
        />
      </Card>
    </>
  );
  const backupsAndFeedback = (
    <>
      {backups}
      <Card tight>
        {damage && (
          <ListRow title={t`Damaged journal`} icon={FileWarning} onPress={() => router.push('/recovery')} />
        )}
        <ListRow
          title={t`Feedback`}
          detail={t`Questions, problems and ideas`}
          icon={Mail}
          onPress={() => router.push('/feedback')}
        />
      </Card>
    </>
  );
  return (
    <Screen title={t`Settings`} leading={!isWide && <BackButton />} maxWidth={WIDE_PAGE}>
      <TwoColumns first={general} second={backupsAndFeedback} />
      <Text
        variant="small"
        tone="muted"
      >{t`Doll Journal ${appVersion}. No account, no server: your journal stays with you.`}</Text>
      {isChoosingCurrency && <CurrencySheet onClose={() => setChoosingCurrency(false)} />}
    </Screen>
  );
}
