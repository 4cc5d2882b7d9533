// The XLSX reader gives a number without its currency sign, and an error such as #REF! as an empty cell.
import { toDecimal } from '@/domain/money';
import { splitSign } from '../words/currencies';
import { readSheetAmount } from './amounts';

const attributeOf = (tag: string, name: string) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

/** Of a format such as `#,##0.00\ [$€-407]` or `"¥"#,##0`. A character after `_` is only room, and not shown. */
function signOfFormat(code: string): string {
  const shown = code.replace(/\[\$([^\]-]*)[^\]]*\]|\[[^\]]*\]|_.|\\(.)|&quot;/g, '$1$2');
  return /[0#]/.test(shown) ? splitSign(shown).sign : '';
}

/** The currency sign that each cell style shows, by the style's number. */
export function signsOfStyles(stylesXml: string): string[] {
  const formats = stylesXml.match(/[<:]numFmt [^>]*>/g) ?? [];
  const codes = new Map(formats.map((tag) => [attributeOf(tag, 'numFmtId'), attributeOf(tag, 'formatCode')]));
  const styles = stylesXml.split('cellXfs')[1]?.match(/[<:]xf\b[^>]*>/g) ?? [];
  return styles.map((tag) => signOfFormat(codes.get(attributeOf(tag, 'numFmtId')) ?? ''));
}

const ERROR_TYPE = /([<:]c [^>]*\bt=)"e"/g;
const STYLED_VALUE =
  /([<:]c [^>]*?\bs="(\d+)"[^>/]*)>((?:<(?:\w+:)?f\b[^<]*(?:<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>)([^<]+)/g;

/** Turns such cells of a sheet's XML into the text that a spreadsheet shows for them. */
export function withShownCells(sheetXml: string, signs: readonly string[]): string {
  const withErrors = sheetXml.replace(ERROR_TYPE, '$1"str"');
  if (!signs.some(Boolean)) return withErrors;
  return withErrors.replace(
    STYLED_VALUE,
    (cell, tag: string, style: number, formula: string, value: string) => {
      const untyped = tag.replace(' t="n"', '');
      const cents =
        signs[style] && !untyped.includes(' t=') ? readSheetAmount(Number(value), 'decimals') : null;
      return cents === null ? cell : `${untyped} t="str">${formula}${signs[style]} ${toDecimal(cents)}`;
    },
  );
}
