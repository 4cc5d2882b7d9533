import { t } from '@lingui/core/macro';
import Calculator from 'lucide-react-native/icons/calculator';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, type TextInput } from 'react-native';
import { IconButton } from './button';
import { TextField, type TextFieldProps } from './text-field';

const hasKeypad = () => Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches;

/** A number keypad has no operators and no currency signs, so a button in the field calls the whole keyboard. */
export function NumberField({ ref, ...field }: TextFieldProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [hasSigns, setSigns] = useState(false);
  useImperativeHandle(ref, () => input.current!);
  useEffect(() => {
    if (hasSigns) input.current?.focus();
  }, [hasSigns]);
  const tool = hasKeypad() && !hasSigns && (
    <IconButton icon={Calculator} label={t`Type a sum or a currency sign`} onPress={() => setSigns(true)} />
  );
  const keyboard = hasSigns
    ? ({ keyboardType: 'numbers-and-punctuation', autoCapitalize: 'characters', autoCorrect: false } as const)
    : ({ inputMode: 'decimal' } as const);
  return <TextField tool={tool} {...keyboard} {...field} ref={input} />;
}
