import { t } from '@lingui/core/macro';
import DateTimePicker, { type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { dayOf, formatDay, momentOf } from '@/domain/days';
import { Button, IconButton } from './button';
import { Labelled, useInputStyles, type LabelledProps } from './labelled';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { usePalette } from './theme';
import { Touchable } from './touchable';

export interface DateFieldProps extends LabelledProps {
  /** A day (`YYYY-MM-DD`), or a time of day (`HH:mm`). */
  mode?: 'date' | 'time';
  value: string | null;
  /** In a browser it can be called with a half-typed value, which a schema must refuse. */
  onChange: (value: string | null) => void;
  /** So that a form can lead to the field with an error. */
  ref?: (input: { focus(): void } | null) => void;
}

/** Keeps its first props: a new callback would turn the open dialog back to the day it started on. */
function AndroidPicker(props: AndroidNativeProps): ReactElement {
  const [first] = useState(props);
  return <DateTimePicker {...first} />;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  ref,
  ...labelled
}: DateFieldProps): ReactElement {
  const input = useInputStyles();
  const palette = usePalette();
  const [picked, setPicked] = useState<Date | null>(null);
  const { label, error } = labelled;
  const isDate = mode === 'date';
  const shown = value && isDate ? formatDay(value) : value;
  const today = dayOf(new Date());
  const close = () => setPicked(null);
  const choose = (moment: Date) => {
    close();
    onChange(isDate ? dayOf(moment) : lightFormat(moment, 'HH:mm'));
  };
  return (
    <Labelled {...labelled}>
      <Row gap="none" style={[input.box, Boolean(error) && input.invalid, styles.box]}>
        <Touchable
          ref={ref}
          aria-label={label}
          aria-valuetext={shown ?? undefined}
          style={styles.value}
          onPress={() => setPicked(isDate ? momentOf(value ?? today) : momentOf(today, value ?? undefined))}
        >
          <Text tone={shown ? 'text' : 'muted'}>{shown ?? t`Choose`}</Text>
        </Touchable>
        {isDate && value && <IconButton label={t`Clear ${label}`} icon={X} onPress={() => onChange(null)} />}
      </Row>
      {/* Android's picker is a dialog of its own; that of iOS is a view. */}
      {picked && Platform.OS === 'android' && (
        <AndroidPicker
          mode={mode}
          value={picked}
          onValueChange={(_, moment) => choose(moment)}
          onDismiss={close}
          onError={close}
        />
      )}
      {picked && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button kind="primary" label={t`Done`} onPress={() => choose(picked)} />}
        >
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            accentColor={palette.accent}
            themeVariant={palette.scheme}
            value={picked}
            onValueChange={(_, moment) => setPicked(moment)}
          />
        </Sheet>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 0, paddingRight: 0 },
  value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
