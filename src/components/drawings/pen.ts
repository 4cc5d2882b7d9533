// The marks that drawings are made of. Each drawing is the inside of an SVG that is 200 units square.
export const CREAM = '#FFF9F2';
export const LASH = '#43303A';
export const GOLD = '#F1D596';
export const WOOD = '#C9B3A2';

export const path = (d: string, fill: string, opacity = 1): string =>
  `<path d="${d}" fill="${fill}" opacity="${opacity}"/>`;
export const line = (d: string, stroke: string, width: number, opacity = 1): string =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
export const oval = (x: number, y: number, rx: number, ry: number, fill: string, opacity = 1): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`;
export const dot = (x: number, y: number, radius: number, fill: string, opacity = 1): string =>
  oval(x, y, radius, radius, fill, opacity);
export const shade = (d: string): string => path(d, '#4A2030', 0.14);
export const floor = (y: number, width: number): string => oval(100, y, width, 5, '#4A2030', 0.1);
export const moved = (transform: string, ...parts: string[]): string =>
  `<g transform="${transform}">${parts.join('')}</g>`;
export const mirrored = (...parts: string[]): string =>
  parts.join('') + moved('matrix(-1 0 0 1 200 0)', ...parts);
