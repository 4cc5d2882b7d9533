// What surrounds the app: the system's own controls on a phone, the tab and its keys in a browser.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export function applyColorScheme(theme: 'light' | 'dark' | 'system', background: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(background);
}

export function setPageTitle(_title: string): void {}

export function setPageLanguage(_language: string): void {}

/** Runs `action` when a key is pressed outside any field or dialog. Returns the way to stop. */
export function onShortcut(_key: string, _action: () => void): () => void {
  return () => {};
}

/** Has the browser ask before the page is closed, and calls `onBack` in place of its Back. Returns the way to stop. */
export function holdPage(_onBack: () => void): () => void {
  return () => {};
}

/** Hides the browser's own bars, and calls `onLeave` if the collector brings them back. Returns the way to stop. */
export function fillScreen(_onLeave: () => void): () => void {
  return () => {};
}
