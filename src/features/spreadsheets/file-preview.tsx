import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { Choices, RowChoice } from '@/spreadsheet/import/choices';
import { previewImport } from '@/spreadsheet/import/preview';
import type { Place } from '@/spreadsheet/import/row';
import { choicesFor } from '@/spreadsheet/import/write';
import type { Source } from '@/spreadsheet/read/source';
import { useCurrency } from '@/state/money';
import { useJournal } from '@/state/services';
import { useToday } from '@/state/today';
import { ChangedCard } from './changed-card';
import { ColumnsCard } from './columns-card';
import { QuestionsCard } from './questions-card';
import { AddedCard, LeftOutCard, ProblemsCard, UnchangedCard } from './row-lists';
import { SummaryCard } from './summary-card';
import { TabsCard } from './tabs-card';

export function FilePreview({ source: { name, tables } }: { source: Source }): ReactElement {
  const journal = useJournal();
  const currency = useCurrency();
  const today = useToday();
  const [choices, setChoices] = useState(() => choicesFor(journal.snapshot, name));
  // So that typing a rate is not held up by a long list.
  const settled = useDeferredValue(choices);
  // It does not follow the journal's items, or the import itself would start it anew.
  const preview = useMemo(
    () => previewImport(tables, settled, { ...journal.snapshot, currency, today }),
    [tables, settled, journal, currency, today],
  );

  function choose<Part extends Exclude<keyof Choices, 'withHiddenRows'>>(part: Part) {
    return (key: string, value: Choices[Part][string]) =>
      setChoices((now) => ({ ...now, [part]: { ...now[part], [key]: value } }));
  }
  const chooseRow = ({ key }: Place, choice: RowChoice) => choose('rows')(key, choice);
  const columns = <ColumnsCard columns={preview.columns} onMatch={choose('targets')} />;
  return (
    <>
      <QuestionsCard questions={preview.questions} answers={choices.answers} onAnswer={choose('answers')} />
      {preview.isGuessed && columns}
      <SummaryCard
        name={name}
        preview={preview}
        choices={choices}
        isStale={settled !== choices}
        onHiddenRows={(withHiddenRows) => setChoices({ ...choices, withHiddenRows })}
      />
      <TabsCard tabs={preview.tabs} onChoose={choose('tabs')} />
      <ProblemsCard problems={preview.problems} />
      <ChangedCard preview={preview} onChoose={chooseRow} />
      <AddedCard entries={preview.added} onChoose={chooseRow} />
      <UnchangedCard entries={preview.unchanged} onChoose={chooseRow} />
      <LeftOutCard rows={preview.leftOut} onChoose={chooseRow} />
      {!preview.isGuessed && columns}
    </>
  );
}
