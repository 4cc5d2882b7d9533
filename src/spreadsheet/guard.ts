// What a spreadsheet would run as a formula, or turn into a date ("1/3") or a rounded number.
const NOT_TAKEN_AS_TEXT = /^'*(\s*[=+\-@＝＋－＠]|\d+[/-]\d+$|0\d+$|\d{12,}$)/;

/** An apostrophe keeps such text as text. */
export const guard = (text: string): string => (NOT_TAKEN_AS_TEXT.test(text) ? `'${text}` : text);

export const unguard = (text: string): string =>
  text[0] === "'" && NOT_TAKEN_AS_TEXT.test(text) ? text.slice(1) : text;
