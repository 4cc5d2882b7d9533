import { t } from '@lingui/core/macro';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeFailure } from '@/components/outcomes';
import { breathe } from '@/platform/breathe';
import { pickFile } from '@/platform/files';
import { layoutOf } from '@/spreadsheet/import/layout';
import { openSource, pastedSource, type Source } from '@/spreadsheet/read/source';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

export function ChooseSource({ onOpen }: { onOpen: (source: Source) => void }): ReactElement {
  const [pasted, setPasted] = useState('');
  const [isReading, setReading] = useState(false);
  const [failure, setFailure] = useState('');

  async function open(read: () => Promise<Source | null>) {
    setFailure('');
    try {
      const source = await read();
      // Finding the header may show that there are too many rows.
      source?.tables.forEach((table) => layoutOf(table));
      if (source) onOpen(source);
    } catch (error) {
      setFailure(describeFailure(error));
    }
    setReading(false);
  }

  async function readFile() {
    const file = await pickFile();
    setReading(Boolean(file));
    await breathe();
    return file && openSource(file);
  }

  return (
    <>
      {failure !== '' && <Banner tint="red" title={failure} />}
      <Card title={t`From a file`}>
        <Text tone="muted">{t`Bring the list that you already keep, as it is: XLSX, CSV or TSV, with one item in each row. You see the result before anything is added.`}</Text>
        <Button
          kind="primary"
          icon={FileUp}
          label={t`Choose a file`}
          busy={isReading}
          onPress={() => open(readFile)}
        />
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
