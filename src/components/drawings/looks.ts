/** The colours and the cut of one drawing. */
export interface Look {
  hair: string;
  skin: string;
  eyes: string;
  cloth: string;
  /** Picks among the shapes that a drawing has. */
  style: number;
  /** A head without makeup. */
  bare?: boolean;
  asleep?: boolean;
}

export const HAIR = {
  chestnut: '#B9876A',
  silver: '#CFC9DE',
  blue: '#7FA3D6',
  rose: '#E59CB4',
  ink: '#54454F',
  honey: '#E2B968',
  copper: '#C5694A',
};
export const SKIN = { normal: '#FCE4D2', white: '#FFF3EA', tan: '#DDAE88' };
export const EYES = {
  jade: '#559C86',
  violet: '#8468B8',
  amber: '#BE8138',
  sky: '#5C8FCB',
  cocoa: '#6B4A48',
};
export const CLOTH = {
  rose: '#CB6F8F',
  navy: '#55679B',
  sage: '#74A088',
  plum: '#8E6BAE',
  ochre: '#D59D4B',
  red: '#C8423F',
  brown: '#8A614E',
};

export const GROUNDS = {
  light: ['#F8E6EC', '#E2ECF8', '#ECE5F6', '#FAEEDF', '#E2F0E9', '#F1E9E1'],
  dark: ['#4A303A', '#2E3A4C', '#3C3450', '#4A3D2E', '#2E443B', '#433A36'],
};

/** Few enough that the drawings can be kept once they are made. */
const VARIANTS = 42;

export function variantOf(seed: string): number {
  let hash = 0;
  for (let index = 0; index < seed.length; index++) hash = (hash * 31 + seed.charCodeAt(index)) >>> 0;
  return hash % VARIANTS;
}

export const nth = <Value>(values: readonly Value[], index: number): Value => values[index % values.length]!;

export const lookOf = (variant: number): Look => ({
  hair: nth(Object.values(HAIR), variant),
  skin: nth(Object.values(SKIN), variant >> 1),
  eyes: nth(Object.values(EYES), variant),
  cloth: nth(Object.values(CLOTH), variant + Math.floor(variant / 6)),
  style: variant,
});
