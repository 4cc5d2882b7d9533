import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Journal } from '@/journal/journal';
import { bestLanguage, loadLanguage, type Language } from '@/locales/languages';
import { logError } from '@/platform/log';
import { setPageLanguage } from '@/platform/page';
import { deviceLanguages } from '@/platform/region';
import { useSession } from '@/state/services';
import { showToast } from '@/ui/toast';

const never = () => () => {};

function wantedBy(journal: Journal | undefined): Language {
  const setting = journal?.snapshot.settings.language ?? 'system';
  return setting === 'system' ? bestLanguage(deviceLanguages) : setting;
}

/**
 * Makes the app speak the language of the setting or the device, and gives the one that it speaks.
 * Null until the first catalog is there; English waits for none.
 */
export function useLanguage(): string | null {
  const journal = useSession(({ own }) => own?.journal);
  const isKnown = useSession(({ own, openingProblem }) => own !== null || openingProblem !== null);
  const wanted = useSyncExternalStore(journal?.subscribe ?? never, () =>
    isKnown ? wantedBy(journal) : null,
  );
  const [spoken, setSpoken] = useState<string | null>(null);

  useEffect(() => {
    if (!wanted) return;
    let isWanted = true;
    loadLanguage(wanted)
      .then(() => isWanted && i18n.activate(wanted))
      .catch((error: unknown) => {
        logError('loading a language', error);
        showToast({ message: t`The language could not be loaded. Reload to try again.`, failure: true });
      })
      .finally(() => {
        setPageLanguage(i18n.locale);
        setSpoken(i18n.locale);
      });
    return () => void (isWanted = false);
  }, [wanted]);

  return spoken ?? (wanted === 'en' ? wanted : null);
}
