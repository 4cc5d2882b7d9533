// Tags and characters share a cell: `Luna; "Sol; the younger"`.

export const writeList = (entries: readonly string[]): string =>
  entries.map((entry) => (/;|^"/.test(entry) ? `"${entry.replaceAll('"', '""')}"` : entry)).join('; ');

const ENTRY = /\s*(?:"((?:[^"]|"")*)"(?=;|$)|([^;]*));?/g;

export const readList = (text: string): string[] =>
  Array.from(text.matchAll(ENTRY), ([, quoted, bare]) =>
    // Version 1 quoted nothing, so quotation marks that were not needed are part of the name.
    quoted === undefined ? bare! : /;|^"/.test(quoted) ? quoted.replaceAll('""', '"') : `"${quoted}"`,
  );
