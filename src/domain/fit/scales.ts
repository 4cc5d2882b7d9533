import { fold } from '../text';

// In this order, since a later name may stand inside an earlier one: SD in Yo-SD, 1/3 in "1/3 uncle".
const SCALE_NAMES: Record<string, RegExp> = {
  '1/12': /\b1 ?[/:] ?12\b|\bob ?11\b|(十二|12)分/g,
  '1/8': /\b1 ?[/:] ?8\b|[八8]分/g,
  '1/6': /\b1 ?[/:] ?6\b|(\byo[- ]?|幼)sd\b|[六6]分/g,
  '1/4': /\b1 ?[/:] ?4\b|\bmsd\b|[四4]分/g,
  Uncle: /(\b1\/3 )?(\buncle\b|叔|\b7\d ?cm\b)/g,
  '1/3': /\b1 ?[/:] ?3\b|\bsd(\d\d)?\b|[三3]分/g,
};

/** The scales that a text names. One that the hobby has no other name for, such as Blythe, stands for itself. */
export function readScales(text: string): string[] {
  let rest = fold(text).trim();
  const scales: string[] = [];
  for (const [scale, names] of Object.entries(SCALE_NAMES)) {
    const without = rest.replace(names, ' ');
    if (without !== rest) scales.push(scale);
    rest = without;
  }
  return scales.length > 0 || !rest ? scales : [rest];
}
