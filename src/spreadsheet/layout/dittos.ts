import { cellAt, type Cell, type Line } from '../read/table';

const DITTO = /^(["”“〃々↑^]|''|ditto|same( as above)?|as above|同上|上に同じ)\.?$/i;

const isDitto = ({ text }: Cell) => text !== '' && DITTO.test(text);

/** A cell that says "the same as above" becomes what stands above it. */
export function withoutDittos(lines: readonly Line[]): Line[] {
  let above: Line | undefined;
  return lines.map((line) => {
    if (!above || !line.cells.some(isDitto)) return (above = line);
    const cells = line.cells.map((cell, index) => {
      const { text, number, day } = cellAt(above!, index);
      return isDitto(cell) && text ? { ...cell, text, number, day } : cell;
    });
    return (above = { ...line, cells });
  });
}
