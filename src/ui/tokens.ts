/** Spacing goes in fours. */
export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 8, m: 12, l: 16, xl: 24, round: 999 } as const;

/** The least height and width of anything that is tapped. */
export const TARGET = 44;
/** Forms and text stop growing here. */
export const READABLE_WIDTH = 720;
export const RAIL_WIDTH = 208;

export const HEADING_FONT = 'Fraunces_600SemiBold';

export type Tint = 'accent' | 'neutral' | 'amber' | 'violet' | 'blue' | 'green' | 'red';

export interface Palette {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  line: string;
  /** The edge of a control, which needs more contrast than a line. */
  edge: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  scrim: string;
  /** Pairs of an ink and the ground that it reads on. Each ink also reads on the page and on a card. */
  tints: Record<Tint, { ink: string; ground: string }>;
}

export const LIGHT: Palette = {
  scheme: 'light',
  page: '#FBF7F4',
  card: '#FFFFFF',
  line: '#EBE1DD',
  edge: '#C4B5B3',
  text: '#2B2226',
  muted: '#6F6269',
  accent: '#A63D62',
  onAccent: '#FFFFFF',
  scrim: 'rgba(43, 34, 38, 0.45)',
  tints: {
    accent: { ink: '#A63D62', ground: '#F8E6EC' },
    neutral: { ink: '#564A50', ground: '#F0E9E6' },
    amber: { ink: '#7A4A00', ground: '#FCEBC8' },
    violet: { ink: '#5B3E96', ground: '#ECE4FB' },
    blue: { ink: '#1F5683', ground: '#DFEDF9' },
    green: { ink: '#23603F', ground: '#DFF2E6' },
    red: { ink: '#A3261C', ground: '#FDE4E0' },
  },
};

export const DARK: Palette = {
  scheme: 'dark',
  page: '#1B1619',
  card: '#272024',
  line: '#3A3036',
  edge: '#66575F',
  text: '#F4ECEF',
  muted: '#B5A7AE',
  accent: '#F09AB8',
  onAccent: '#3A1221',
  scrim: 'rgba(0, 0, 0, 0.62)',
  tints: {
    accent: { ink: '#F09AB8', ground: '#43242F' },
    neutral: { ink: '#D6CAD0', ground: '#3A3036' },
    amber: { ink: '#F5CE83', ground: '#45330F' },
    violet: { ink: '#CDB8F7', ground: '#352856' },
    blue: { ink: '#A3CFF5', ground: '#19354C' },
    green: { ink: '#9CDBB4', ground: '#1A3B29' },
    red: { ink: '#FFADA3', ground: '#4F1F1A' },
  },
};
