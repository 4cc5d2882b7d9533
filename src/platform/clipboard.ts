import { setStringAsync } from 'expo-clipboard';

/** Answers whether the clipboard took the text. */
export const writeClipboard = (text: string): Promise<boolean> => setStringAsync(text);
