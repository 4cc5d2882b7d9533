import { t } from '@lingui/core/macro';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeFailure } from '@/components/outcomes';
import { UndoBanner } from '@/components/undo-banner';
import { pickFile } from '@/platform/files';
import { yieldToUi } from '@/platform/yield-to-ui';
import { openSource, pastedSource, type Source } from '@/spreadsheet/read/source';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { TaskProgress } from './task-progress';
import { useTask } from './use-task';

export function ChooseSource({ onOpen }: { onOpen: (source: Source) => void }): ReactElement {
  const [pasted, setPasted] = useState('');
  const reading = useTask();
  const [failure, setFailure] = useState('');

  async function open(read: () => Promise<Source | null | undefined>) {
    setFailure('');
    try {
      const source = await read();
      if (source) onOpen(source);
    } catch (error) {
      setFailure(describeFailure(error));
    }
  }

  async function readFile() {
    const file = await pickFile();
    return file && reading.run((control) => yieldToUi().then(() => openSource(file, control)));
  }

  return (
    <>
      {failure !== '' && <Banner tint="red" title={failure} />}
      <UndoBanner kinds={['import']} />
      <Card title={t`From a file`}>
        <Text tone="muted">{t`Bring the list that you already keep, as it is: XLSX with all its tabs and pictures, CSV or TSV. You see the result before anything is added.`}</Text>
        <Button
          kind="primary"
          icon={FileUp}
          label={t`Choose a file`}
          busy={reading.progress !== null}
          onPress={() => open(readFile)}
        />
        {Boolean(reading.progress) && <TaskProgress label={t`Reading the file`} task={reading} />}
      </Card>
      <Card title={t`Or paste cells`}>
        <TextField
          label={t`Cells`}
          hint={t`Copy the rows, with their header, in Excel, Numbers or Google Sheets.`}
          multiline
          autoCorrect={false}
          style={styles.cells}
          value={pasted}
          onChange={setPasted}
        />
        <Button
          label={t`Preview`}
          disabled={!pasted.trim()}
          onPress={() => open(async () => pastedSource(pasted))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ cells: { maxHeight: 160 } });
