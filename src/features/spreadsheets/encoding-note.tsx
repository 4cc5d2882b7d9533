import { t } from '@lingui/core/macro';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ChoiceChips } from '@/ui/chips';
import { Sheet } from '@/ui/sheet';

const encodings = (): Record<string, string> => ({
  'UTF-8': t`Unicode`,
  'UTF-16LE': t`Unicode`,
  'UTF-16BE': t`Unicode`,
  GB18030: t`Simplified Chinese`,
  Big5: t`Traditional Chinese`,
  Shift_JIS: t`Japanese`,
  'EUC-JP': t`Japanese`,
  'EUC-KR': t`Korean`,
  'windows-1252': t`Western European`,
  macintosh: t`Western European`,
  'windows-1250': t`Central European`,
  'windows-1251': t`Cyrillic`,
  'windows-1254': t`Turkish`,
  'windows-874': t`Thai`,
});

interface Props {
  encoding: string;
  sample: string;
  /** Shows the note for Unicode too. */
  isInDoubt: boolean;
  onChange: (encoding: string) => void;
}

export function EncodingNote({ encoding, sample, isInDoubt, onChange }: Props): ReactElement | null {
  const [isChoosing, setChoosing] = useState(false);
  if (!isInDoubt && /^(UTF|ASCII)/.test(encoding)) return null;
  return (
    <>
      <Banner
        icon={Languages}
        title={sample || t`Encoding`}
        detail={t`Read as ${encoding}. If the letters look wrong, change the encoding.`}
      >
        <Button kind="plain" label={t`Change encoding`} onPress={() => setChoosing(true)} />
      </Banner>
      {isChoosing && (
        <Sheet title={t`Encoding`} onClose={() => setChoosing(false)}>
          <ChoiceChips
            deliberate
            label={t`Encoding`}
            options={Object.entries(encodings()).map(([value, script]) => ({
              value,
              label: `${script} · ${value}`,
            }))}
            value={encoding}
            onChange={(chosen) => {
              setChoosing(false);
              onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
