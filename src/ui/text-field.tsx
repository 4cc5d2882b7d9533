import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fold, matcher } from '@/domain/text';
import { Chip, ChipGroup } from './chips';
import { Labelled, useInputStyles, type LabelledProps } from './labelled';
import { scalable, textWidth } from './text-scale';
import { usePalette } from './theme';
import { TARGET } from './tokens';

const MAX_SUGGESTIONS = 8;

export interface TextFieldProps
  extends LabelledProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'maxLength'> {
  value: string;
  onChange: (text: string) => void;
  /** Asked only once the field has had the focus. Those that match what is typed are offered under it. */
  suggest?: () => readonly string[];
  /** What a tap on a suggestion does, if not fill the field. */
  onSuggestion?: (text: string) => void;
  /** Stands in for the text until the field has had the focus. */
  mask?: string;
  /** A button at the end of the box, once the field has had the focus. */
  tool?: ReactNode;
  ref?: Ref<TextInput>;
}

function matching(suggestions: readonly string[], typed: string): string[] {
  const matches = matcher(typed);
  const found: string[] = [];
  for (const suggestion of suggestions) {
    if (suggestion !== typed && matches(fold(suggestion)) && found.push(suggestion) === MAX_SUGGESTIONS)
      break;
  }
  return found;
}

/** Text is never cut or rewritten while it is typed, since that breaks Chinese and Japanese input. */
export function TextField({
  label,
  hint,
  error,
  onChange,
  suggest,
  onSuggestion = onChange,
  mask,
  tool,
  ...input
}: TextFieldProps): ReactElement {
  const box = useInputStyles();
  const palette = usePalette();
  // They stay after the focus has left: a form that moved at that moment would make the tap miss.
  const [offered, setOffered] = useState(false);
  const suggestions = offered && suggest ? matching(suggest(), input.value) : [];
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          placeholderTextColor={palette.muted}
          {...input}
          value={mask && input.value && !offered ? mask : input.value}
          onChangeText={onChange}
          onFocus={() => setOffered(true)}
          style={[
            box.box,
            input.multiline && styles.multiline,
            Boolean(error) && box.invalid,
            offered && Boolean(tool) && styles.besideTool,
            input.style,
          ]}
        />
        {offered && tool ? <View style={styles.tool}>{tool}</View> : null}
      </View>
      {suggestions.length > 0 && (
        <ChipGroup label={t`Suggestions`} scrollInset={0}>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onSuggestion(suggestion)} />
          ))}
        </ChipGroup>
      )}
    </Labelled>
  );
}

// As a phone's field does by itself.
const GROWS_WITH_TEXT = Platform.select<object>({ web: { fieldSizing: 'content' } });

const styles = StyleSheet.create({
  multiline: {
    minHeight: textWidth(96),
    lineHeight: scalable(22),
    textAlignVertical: 'top',
    ...GROWS_WITH_TEXT,
  },
  besideTool: { paddingRight: TARGET },
  tool: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
