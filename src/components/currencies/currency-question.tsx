import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '@/ui/chips';
import { CurrencyPicker } from './currency-picker';

const MAX_OFFERED = 3;

const isYenSign = (codes: readonly string[]) => codes.includes('JPY') && codes.includes('CNY');

export const questionFor = (codes: readonly string[]): string =>
  isYenSign(codes) ? t`Yen or yuan?` : t`Which currency?`;

interface Props {
  /** What a typed sign may stand for. */
  codes: readonly string[];
  onPick: (currency: string) => void;
}

export function CurrencyAnswers({ codes, onPick }: Props): ReactElement {
  const [isSearching, setSearching] = useState(false);
  const answers = isYenSign(codes)
    ? [
        { code: 'JPY', label: t`Yen` },
        { code: 'CNY', label: t`Yuan` },
      ]
    : codes.slice(0, MAX_OFFERED).map((code) => ({ code, label: code }));
  return (
    <ChipGroup label={questionFor(codes)}>
      {answers.map(({ code, label }) => (
        <Chip key={code} label={label} onPress={() => onPick(code)} />
      ))}
      {(codes.length === 0 || codes.length > MAX_OFFERED) && (
        <Chip label={t`Another currency`} onPress={() => setSearching(true)} />
      )}
      {isSearching && <CurrencyPicker onPick={onPick} onClose={() => setSearching(false)} />}
    </ChipGroup>
  );
}
