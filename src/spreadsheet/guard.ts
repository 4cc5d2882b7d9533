// What a spreadsheet program would run as a formula, or turn into a number, a date or a time ("1/3", "1:6").
const NOT_TAKEN_AS_TEXT =
  /^\s*['=+\-@＝＋－＠]|^[\d\s.,:/%$€£¥()ape+-]*\d[\d\s.,:/%$€£¥()apme+-]*$|^(true|false)$|^(\d+[ /-])?[a-z]{3,9}[ /-]?\d+$|^\d+[ /-][a-z]{3,9}$|^[\d年月日]+$/i;
const ZERO_WIDTH_SPACE = '\u200b';

/** A CSV cannot say that a cell is text. An invisible first character does, and reading drops it. */
export const guard = (text: string): string =>
  NOT_TAKEN_AS_TEXT.test(text) ? ZERO_WIDTH_SPACE + text : text;

// Version 1 wrote an apostrophe, and many shops' exports write a formula such as ="007".
const APOSTROPHE = /^'('*(?:\s*[=+\-@＝＋－＠][^]*|\d+[/-]\d+|0\d+|\d{12,}))$/;
const TEXT_FORMULA = /^="([^"]*)"$/;

export const unguard = (text: string): string =>
  text[0] === "'" || text[0] === '=' ? text.replace(TEXT_FORMULA, '$1').replace(APOSTROPHE, '$1') : text;
