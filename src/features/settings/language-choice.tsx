import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { attempt } from '@/components/outcomes';
import { LANGUAGES } from '@/domain/settings';
import { LANGUAGE_NAMES } from '@/locales/languages';
import { useOwnJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';
import { ChoiceField } from '@/ui/choice-field';

/** Kept in the collector's own journal, so that a choice made in the sample outlasts it. */
export function LanguageChoice(): ReactElement {
  const journal = useOwnJournal();
  const chosen = useSelected(journal, ({ settings }) => settings.language);
  return (
    <ChoiceField
      label={t`Language`}
      deliberate
      options={LANGUAGES.map((value) => ({
        value,
        label: value === 'system' ? t`Automatic` : LANGUAGE_NAMES[value],
      }))}
      value={chosen}
      onChange={(language) => attempt(journal.write({ settings: { language } }))}
    />
  );
}
