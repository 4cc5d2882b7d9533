import { t } from '@lingui/core/macro';
import { useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { onShortcut } from '@/platform/page';
import { IconButton } from './button';
import { Icon } from './icon';
import { useInputStyles } from './labelled';
import { usePalette } from './theme';
import { space, TARGET } from './tokens';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, placeholder = label, value, onChange, ref }: Props): ReactElement {
  const { box } = useInputStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[box, styles.input, value !== '' && styles.filled]}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} tone="muted" />
      </View>
      {value !== '' && (
        <IconButton label={t`Clear search`} icon={X} onPress={() => onChange('')} style={styles.clear} />
      )}
    </View>
  );
}

/** A screen's own search, which the key "/" leads to. */
export function ScreenSearch(props: Omit<Props, 'ref'>): ReactElement {
  const input = useRef<TextInput>(null);
  useFocusEffect(useCallback(() => onShortcut('/', () => input.current?.focus()), []));
  return <SearchField {...props} ref={input} />;
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 40 },
  filled: { paddingRight: TARGET },
  icon: { position: 'absolute', left: space.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
