import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutOf } from '@/spreadsheet/import/layout';
import { decodeSource, type Source } from '@/spreadsheet/read/source';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ChoiceChips } from '@/ui/chips';
import { Icon } from '@/ui/icon';
import { Labelled } from '@/ui/labelled';
import { Row } from '@/ui/layout';
import { BackButton, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ChooseSource } from './choose-source';
import { EncodingNote } from './encoding-note';
import { TablePreview } from './table-preview';

function SourcePreview({ opened, onLeave }: { opened: Source; onLeave: () => void }): ReactElement {
  const [source, setSource] = useState(opened);
  const { name, tables, text, refusal } = source;
  // A workbook may open with a cover or a summary, so the first sheet with a header is shown.
  const [at, setAt] = useState(() =>
    Math.max(
      0,
      tables.findIndex((table) => !layoutOf(table).isGuessed),
    ),
  );
  const table = tables[at];
  return (
    <>
      <Row wrap spread>
        <Row style={styles.shrinking}>
          <Icon glyph={FileSpreadsheet} tone="muted" />
          <Text variant="strong" style={styles.shrinking}>
            {name}
          </Text>
        </Row>
        <Button kind="plain" label={t`Choose another`} onPress={onLeave} />
      </Row>
      {refusal && <Banner tint="red" title={refusal} />}
      {text && (
        <EncodingNote
          encoding={text.encoding}
          sample={text.sample}
          isInDoubt={source !== opened || Boolean(refusal)}
          onChange={(encoding) => setSource(decodeSource(name, text.bytes, encoding))}
        />
      )}
      {tables.length > 1 && (
        <Labelled label={t`Sheet`}>
          <ChoiceChips
            label={t`Sheet`}
            options={tables.map((sheet, value) => ({ value, label: sheet.name }))}
            value={at}
            onChange={setAt}
          />
        </Labelled>
      )}
      {table && <TablePreview key={`${at} ${text?.encoding}`} table={table} />}
    </>
  );
}

export function ImportScreen(): ReactElement {
  const [source, setSource] = useState<Source | null>(null);
  return (
    <Screen title={t`Import spreadsheet`} leading={<BackButton />}>
      {source ? (
        <SourcePreview opened={source} onLeave={() => setSource(null)} />
      ) : (
        <ChooseSource onOpen={setSource} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
