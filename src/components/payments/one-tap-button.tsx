import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/ui/button';
import { space } from '@/ui/tokens';

const DOUBLE_TAP_MS = 350;

const useJustTapped = create<boolean>(() => false);

/** When a row is done the next one slides under the finger, and a double tap must not settle that one too. */
export function OneTapButton({ onPress, ...button }: ComponentProps<typeof Button>): ReactElement {
  const justTapped = useJustTapped();
  function press() {
    useJustTapped.setState(true);
    setTimeout(() => useJustTapped.setState(false), DOUBLE_TAP_MS);
    onPress();
  }
  return <Button {...button} style={[styles.snug, justTapped && styles.deaf]} onPress={press} />;
}

const styles = StyleSheet.create({ snug: { paddingHorizontal: space.m }, deaf: { pointerEvents: 'none' } });
