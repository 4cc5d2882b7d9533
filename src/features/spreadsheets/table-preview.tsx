import { useMemo, useState, type ReactElement } from 'react';
import { previewImport, type Choices } from '@/spreadsheet/import/preview';
import type { Table } from '@/spreadsheet/read/table';
import { useJournal } from '@/state/services';
import { useCurrency } from '@/state/snapshot';
import { useToday } from '@/state/today';
import { ColumnsCard } from './columns-card';
import { QuestionsCard } from './questions-card';
import { ItemsCard, LeftOutCard, ProblemsCard } from './row-lists';
import { SummaryCard } from './summary-card';

export function TablePreview({ table }: { table: Table }): ReactElement {
  const journal = useJournal();
  const currency = useCurrency();
  const today = useToday();
  const [choices, setChoices] = useState<Choices>({ answers: {}, targets: {} });
  // It does not follow the journal's items, or the import itself would start it anew.
  const preview = useMemo(
    () => previewImport(table, choices, { ...journal.snapshot, currency, today }),
    [table, choices, journal, currency, today],
  );
  const { questions, problems, items, leftOut, isGuessed } = preview;
  const { answers, targets } = choices;
  const columns = (
    <ColumnsCard
      columns={preview.columns}
      onMatch={(index, target) => setChoices({ answers, targets: { ...targets, [index]: target } })}
    />
  );
  return (
    <>
      {questions.length > 0 && (
        <QuestionsCard
          questions={questions}
          answers={answers}
          onAnswer={(id, answer) => setChoices({ targets, answers: { ...answers, [id]: answer } })}
        />
      )}
      {isGuessed && columns}
      <SummaryCard preview={preview} />
      {problems.length > 0 && <ProblemsCard problems={problems} />}
      {items.length > 0 && <ItemsCard items={items} />}
      {leftOut.length > 0 && <LeftOutCard lines={leftOut} />}
      {!isGuessed && columns}
    </>
  );
}
