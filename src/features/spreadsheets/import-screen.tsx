import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { decodeSource, type Source } from '@/spreadsheet/read/source';
import { useAndroidBack } from '@/ui/android-back';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { BackButton, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ChooseSource } from './choose-source';
import { EncodingNote } from './encoding-note';
import { FilePreview } from './file-preview';
import { useCellText } from './use-cell-text';

function SourcePreview({ opened, onLeave }: { opened: Source; onLeave: () => void }): ReactElement {
  const [source, setSource] = useState(opened);
  const cellText = useCellText();
  useAndroidBack(onLeave);
  const { name, tables, text, refusal } = source;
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
          sample={cellText(text.sample)}
          isInDoubt={source !== opened || Boolean(refusal)}
          onChange={(encoding) => setSource(decodeSource(name, text.bytes, encoding))}
        />
      )}
      {tables.length > 0 && <FilePreview key={text?.encoding} source={source} />}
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
