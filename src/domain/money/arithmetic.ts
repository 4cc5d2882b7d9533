import { readDecimal, withPlainMarks } from './amounts';

const LONGEST = 200;
const OPERATOR = /([-+*/()])/;

/** The value of a number or a sum, such as `(300+45)*0.92`. NaN if it is neither. */
export function calculate(text: string): number {
  if (text.length > LONGEST) return NaN;
  const tokens = withPlainMarks(text)
    .replace(/[×x]/gi, '*')
    .replace(/÷/g, '/')
    .replace(/[−ー]/g, '-')
    .replace(/^=|=$/g, '')
    .split(OPERATOR)
    .map((token) => token.trim())
    .filter(Boolean);

  function operand(): number {
    const token = tokens.shift() ?? '';
    if (token !== '(') return Number(readDecimal(token)?.join('.'));
    const value = sum();
    return tokens.shift() === ')' ? value : NaN;
  }

  function product(): number {
    let value = operand();
    while (tokens[0] === '*' || tokens[0] === '/')
      value = tokens.shift() === '*' ? value * operand() : value / operand();
    return value;
  }

  function sum(): number {
    let value = product();
    while (tokens[0] === '+' || tokens[0] === '-')
      value = tokens.shift() === '+' ? value + product() : value - product();
    return value;
  }

  const value = sum();
  return tokens.length === 0 && Number.isFinite(value) ? value : NaN;
}
