import type { Category } from '@/domain/types';
import { body, doll, head, wig } from './figures';
import type { Look } from './looks';
import { accessory, clothes, dollhouse, eyeball, kit, shoes } from './things';

const SHAPES: Record<Category, (look: Look) => string> = {
  doll,
  head,
  body,
  eyeball,
  wig,
  clothes,
  shoes,
  accessory,
  dollhouse,
  diy_kit: kit,
};

const svg = (top: number, height: number, inside: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="${height * 4}" viewBox="0 ${top} 200 ${height}">${inside}</svg>`;

/** Square and transparent. */
export const drawingSvg = (category: Category, look: Look): string => svg(0, 200, SHAPES[category](look));

/** In the shape of an upright photo, for the sample. */
export const portraitSvg = (category: Category, look: Look, ground: string): string =>
  svg(-24, 266, `<rect y="-24" width="200" height="266" fill="${ground}"/>${SHAPES[category](look)}`);

/** As base64, the only kind of data address that Android's image loader reads. */
export const svgAddress = (svg: string): string => `data:image/svg+xml;base64,${btoa(svg)}`;
