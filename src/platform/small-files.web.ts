import type * as SmallFiles from './small-files';

export const readSmallFile: typeof SmallFiles.readSmallFile = (name) => localStorage.getItem(name) ?? '';

export const writeSmallFile: typeof SmallFiles.writeSmallFile = (name, text) =>
  localStorage.setItem(name, text);
