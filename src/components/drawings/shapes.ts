// Each drawing is the inside of an SVG that is 200 units square.
import type { Category } from '@/domain/types';
import { nth, type Look } from './looks';

const CREAM = '#FFF9F2';
const LASH = '#43303A';
const WOOD = '#C9B3A2';

const path = (d: string, fill: string, opacity = 1) => `<path d="${d}" fill="${fill}" opacity="${opacity}"/>`;
const line = (d: string, stroke: string, width: number, opacity = 1) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
const oval = (x: number, y: number, rx: number, ry: number, fill: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`;
const dot = (x: number, y: number, radius: number, fill: string, opacity = 1) =>
  oval(x, y, radius, radius, fill, opacity);
const shade = (d: string) => path(d, '#4A2030', 0.14);
const floor = (y: number, width: number) => oval(100, y, width, 5, '#4A2030', 0.1);
const moved = (transform: string, ...parts: string[]) => `<g transform="${transform}">${parts.join('')}</g>`;
const mirrored = (...parts: string[]) => parts.join('') + moved('matrix(-1 0 0 1 200 0)', ...parts);

const HAIR_BEHIND = [
  'M100 26C60 26 42 54 42 92c0 22-4 36-2 48 14 12 106 12 120 0 2-12-2-26-2-48 0-38-18-66-58-66z',
  'M100 26C58 26 42 56 43 92c1 20-12 28-8 46s-4 26 14 36c16 6 86 6 102 0 18-10 10-18 14-36s-9-26-8-46c1-36-15-66-57-66z',
  'M100 28C74 28 58 40 51 56 26 54 20 92 26 120c3 16 0 28-4 36 26 0 36-26 34-50h88c-2 24 8 50 34 50-4-8-7-20-4-36 6-28 0-66-25-64-7-16-23-28-49-28z',
];
const FRINGES = [
  'M50 104C44 58 66 34 100 34s56 24 50 70c-4-8-7-16-8-24-10 2-20 2-28 1l-4-14-4 14c-16 2-34 1-48-1-1 8-4 16-8 24z',
  'M50 110C42 60 66 34 100 34s58 26 50 76c-6-26-30-32-46-54-10 22-48 26-54 54z',
  'M51 102C45 58 68 34 100 34s55 24 49 68c-6-6-11-16-13-26-6 6-14 8-22 8 1-6 0-12-2-16-6 12-16 17-28 17l2-14c-8 8-26 12-35 31z',
];

function hair({ hair: colour, cloth, style }: Look, between: string): string {
  const behind = nth(HAIR_BEHIND, style);
  const ribbons =
    style % 3 === 2
      ? mirrored(path('M54 56 38 42l-2 22zM54 56l4-20 14 12z', cloth), dot(54, 56, 4.5, cloth))
      : '';
  return (
    path(behind, colour) +
    shade(behind) +
    between +
    path(nth(FRINGES, style), colour) +
    line('M70 54q12-12 28-12', '#fff', 4, 0.3) +
    ribbons
  );
}

function face({ skin, eyes, hair: brows, bare }: Look): string {
  const blank =
    path('M89 136h22v22c0 8-22 8-22 0z', skin) +
    shade('M89 136h22v15c-8 3-14 3-22 0z') +
    path('M53 88c0-60 94-60 94 0 0 38-22 58-47 58S53 126 53 88z', skin);
  const eye = oval(79, 105, 11, 10.5, '#fff') + oval(80, 105, 8.5, 10.5, eyes) + oval(80, 104, 4.5, 6, LASH);
  const sparkle = [83.5, 123.5]
    .map((x) => dot(x, 100.5, 2.8, '#fff') + dot(x - 6, 110, 1.3, '#fff', 0.8))
    .join('');
  const nose = line('M99 119h2', '#B9776A', 2, 0.5);
  if (bare) return blank + mirrored(eye) + sparkle + nose + line('M95 130h10', '#B9776A', 1.5, 0.4);
  const makeup =
    line('M66 103q3 0 4-3 9-10 20 0', LASH, 2.8) +
    line('M71 88q8-4 15-1', brows, 2) +
    oval(70, 123, 9, 5.5, '#F08CA0', 0.45);
  return (
    blank + mirrored(eye, makeup) + sparkle + nose + path('M93 129q4-3 7-1 3-2 7 1-7 9-14 0z', '#D4627F')
  );
}

const head = (look: Look) => hair(look, face(look));

const wig = (look: Look) =>
  floor(177, 40) +
  moved(
    'translate(14 6) scale(.86)',
    hair(look, path('M94 130h12v62H94z', WOOD) + oval(100, 96, 44, 48, CREAM)),
  ) +
  line('M76 173h48', WOOD, 8);

function body({ skin, cloth }: Look): string {
  const limbs =
    line('M81 58 66 86l-8 28', skin, 11) +
    line('M90 108l-3 32-1 30', skin, 14) +
    oval(83, 175, 10, 5.5, skin) +
    dot(56, 119, 7, skin);
  const joints = [
    [80, 59, 7.5],
    [66, 86, 6.5],
    [87, 140, 8],
  ].map(([x, y, radius]) => dot(x!, y!, radius!, skin) + dot(x!, y!, radius!, '#B9776A', 0.3));
  const outline =
    line('M81 58 66 86l-8 28', '#B9776A', 13, 0.3) + line('M90 108l-3 32-1 30', '#B9776A', 16, 0.3);
  const torso = 'M94 32h12v14c16 2 16 12 12 24-4 12-3 18 1 34H81c4-16 5-22 1-34-4-12-4-22 12-24z';
  return (
    floor(180, 36) +
    mirrored(outline, limbs, ...joints) +
    line(torso, '#B9776A', 2, 0.3) +
    path(torso, skin) +
    dot(100, 31, 8, '#D9A590') +
    path('M87 48h4q9 12 18 0h4c2 10 5 14 5 22-3 14 2 30 10 56H72c8-26 13-42 10-56 0-8 3-12 5-22z', cloth) +
    line('M73 126h54M83 84h34', CREAM, 4)
  );
}

function eyeball({ eyes }: Look): string {
  const eye =
    dot(0, 0, 36, '#fff') +
    path('M-34 12a36 36 0 0 0 68 0 44 44 0 0 1-68 0z', '#4A2030', 0.08) +
    dot(0, 0, 22, eyes) +
    line('M-21 0a21 21 0 1 0 42 0 21 21 0 1 0-42 0', LASH, 2, 0.45) +
    line('M-12 10q12 11 24 0', '#fff', 5, 0.3) +
    dot(0, 0, 10, LASH) +
    dot(8, -9, 5.5, '#fff');
  return floor(138, 68) + moved('translate(60 98)', eye) + moved('translate(140 98)', eye);
}

function clothes({ cloth, style }: Look): string {
  const hanger = line('M100 44v-8c10-4 6-15-1-14M72 56l28-12 28 12', WOOD, 3.5);
  if (style % 2) {
    const buttons = [88, 106, 124].map((y) => dot(91, y, 2.8, '#F1D596')).join('');
    return (
      hanger +
      mirrored(
        path('M101 48 72 54C58 76 50 104 46 132l17 4 11-38-10 66h37z', cloth),
        shade('M74 98l2-22-8 40z'),
        path('M100 76 88 48l-12 6 6 16z', CREAM),
        buttons,
        line('M47 131l16 4', CREAM, 5),
      ) +
      line('M100 78v85', LASH, 1.5, 0.3)
    );
  }
  const lace = [50, 61, 72, 83, 94].map((x, step) => dot(x, 155 + Math.sqrt(step) * 5.5, 7, CREAM)).join('');
  return (
    hanger +
    mirrored(
      lace,
      path('M101 50H82L80 94C62 112 50 132 44 152q26 13 57 13z', cloth),
      oval(72, 64, 15, 13, cloth),
      shade('M88 98 70 161l9 2z'),
      path('M100 52c-2 14-20 14-18-3z', CREAM),
      line('M81 94h19', CREAM, 6),
      path('M100 94 86 86v17z', CREAM),
    ) +
    dot(100, 94, 4, cloth)
  );
}

function shoes({ cloth, style }: Look): string {
  const boot =
    path('M0 0h36v52c2 14 38 14 40 34H0z', cloth) +
    line('M2 2h32', CREAM, 7) +
    line('M24 16l12 8-12 8 12 8-11 9 16 6', CREAM, 2) +
    path('M-2 84h80v8H26l-4-3v9H0z', LASH);
  const maryJane =
    path('M4 16h28v40l22 14H4z', CREAM) +
    line('M5 17h26', CREAM, 8) +
    path('M0 56q14 14 44 8c20 0 32 8 32 22H0z', cloth) +
    line('M18 68 34 52', cloth, 6) +
    dot(19, 68, 3, '#F1D596') +
    path('M-2 84h80v8H26l-4-3v9H0z', LASH);
  const shoe = style % 2 ? maryJane : boot;
  return floor(156, 66) + moved('translate(84 44)', shoe) + moved('translate(40 56)', shoe);
}

function dollhouse({ cloth }: Look): string {
  const window =
    path('M60 112h22v24H60z', '#F6D98E') +
    line('M71 112v24M60 124h22M60 112h22v24H60z', WOOD, 2) +
    line('M58 140h26', cloth, 5);
  return (
    floor(162, 70) +
    path('M126 44h14v30h-14z', WOOD) +
    path('M50 92l50-44 50 44v68H50z', CREAM) +
    line('M40 96l60-54 60 54', cloth, 14) +
    dot(100, 84, 11, WOOD) +
    dot(100, 84, 8.5, '#F6D98E') +
    mirrored(window) +
    path('M89 160v-30c0-15 22-15 22 0v30z', cloth) +
    dot(106, 143, 1.8, CREAM) +
    mirrored(dot(46, 153, 10, '#8DB596'), dot(58, 157, 6, '#74A088'))
  );
}

function kit({ cloth, hair: yarn }: Look): string {
  const spool =
    path('M48 70h44v72H48z', cloth) +
    line('M48 84l44-6M48 98l44-6M48 112l44-6M48 126l44-6', '#fff', 1.5, 0.35) +
    line('M44 66h52M44 146h52', WOOD, 9);
  const holes = [-4, 4].flatMap((x) => [-4, 4].map((y) => dot(134 + x, 131 + y, 2, CREAM))).join('');
  return (
    floor(154, 66) +
    spool +
    line('M92 124c30-4 4-52 30-62s34 0 30-14', cloth, 2) +
    line('M154 44l-28 58', '#9A93A3', 3.5) +
    dot(134, 131, 20, yarn) +
    dot(134, 131, 14, '#4A2030', 0.12) +
    holes
  );
}

const SHAPES: Record<Category, (look: Look) => string> = {
  head,
  body,
  eyeball,
  wig,
  clothes,
  shoes,
  dollhouse,
  diy_kit: kit,
};

/** Without a `ground` the picture is transparent. */
export function drawingSvg(category: Category, look: Look, ground: string = 'none'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 200 200"><rect width="200" height="200" fill="${ground}"/>${SHAPES[category](look)}</svg>`;
}

/** As base64, the only kind of data address that Android's image loader reads. */
export const svgAddress = (svg: string): string => `data:image/svg+xml;base64,${btoa(svg)}`;
