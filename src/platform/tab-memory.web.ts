import { logError } from './log';
import type * as TabMemory from './tab-memory';

// A browser may refuse its storage, which must not stop the app.

export const rememberInTab: typeof TabMemory.rememberInTab = (key, value) => {
  try {
    sessionStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    logError('writing the tab’s memory', error);
  }
};

export const recallFromTab: typeof TabMemory.recallFromTab = (key) => {
  try {
    return JSON.parse(sessionStorage.getItem(key) ?? 'null');
  } catch (error) {
    logError('reading the tab’s memory', error);
    return null;
  }
};
