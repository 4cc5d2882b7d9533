const isDigit = (code: number) => /\p{Nd}/u.test(String.fromCodePoint(code));

// Unicode keeps each script's ten digits in a row from its zero, and some such rows touch.
function valueOf(digit: string): number {
  const code = digit.codePointAt(0)!;
  let first = code;
  while (isDigit(first - 1)) first--;
  return (code - first) % 10;
}

/** The text with the digits of any script, such as ١٢٣ or १२३, as 0 to 9. */
export const withLatinDigits = (text: string): string =>
  text.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(valueOf(digit)));
