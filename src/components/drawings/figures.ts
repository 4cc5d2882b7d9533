import { nth, type Look } from './looks';
import { CREAM, dot, floor, LASH, line, mirrored, moved, oval, path, shade, WOOD } from './pen';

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
  const curl = (x: number, y: number) =>
    dot(x, y, 13, colour) + line(`M${x + 6} ${y + 3}a7 7 0 1 1-6-10`, '#4A2030', 1.6, 0.16);
  const curls = style % 3 === 1 ? mirrored(curl(42, 114), curl(40, 138), curl(46, 162), curl(64, 168)) : '';
  return (
    path(behind, colour) +
    shade(behind) +
    curls +
    between +
    path(nth(FRINGES, style), colour) +
    line('M70 54q12-12 28-12', '#fff', 4, 0.3) +
    ribbons
  );
}

function face({ skin, eyes, hair: brows, bare, asleep }: Look, hasNeck = true): string {
  const neck = path('M89 136h22v22c0 8-22 8-22 0z', skin) + shade('M89 136h22v15c-8 3-14 3-22 0z');
  const blank = (hasNeck ? neck : '') + path('M53 88c0-60 94-60 94 0 0 38-22 58-47 58S53 126 53 88z', skin);
  const open = oval(79, 105, 11, 10.5, '#fff') + oval(80, 105, 8.5, 10.5, eyes) + oval(80, 104, 4.5, 6, LASH);
  const eye = asleep ? line('M68 105q11 10 22 0M69 108l-4 3M74 111l-2 4', LASH, 2.4) : open;
  const sparkle = (asleep ? [] : [83.5, 123.5])
    .map((x) => dot(x, 100.5, 2.8, '#fff') + dot(x - 6, 110, 1.3, '#fff', 0.8))
    .join('');
  const nose = line('M99 119h2', '#B9776A', 2, 0.5);
  if (bare) return blank + mirrored(eye) + sparkle + nose + line('M95 130h10', '#B9776A', 1.5, 0.4);
  const makeup =
    (asleep ? '' : line('M66 103q3 0 4-3 9-10 20 0', LASH, 2.8)) +
    line('M71 88q8-4 15-1', brows, 2) +
    oval(70, 123, 9, 5.5, '#F08CA0', 0.45);
  return (
    blank + mirrored(eye, makeup) + sparkle + nose + path('M93 129q4-3 7-1 3-2 7 1-7 9-14 0z', '#D4627F')
  );
}

export const head = (look: Look): string => hair(look, face(look));

export const wig = (look: Look): string =>
  floor(177, 40) +
  moved(
    'translate(14 6) scale(.86)',
    hair(look, path('M94 130h12v62H94z', WOOD) + oval(100, 96, 44, 48, CREAM)),
  ) +
  line('M76 173h48', WOOD, 8);

export function body({ skin, cloth }: Look): string {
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

export function doll(look: Look): string {
  const { skin, cloth } = look;
  const lace = [68, 77, 86, 95].map((x, step) => dot(x, 151 + Math.sqrt(step) * 3, 5, CREAM));
  const dressed = mirrored(
    line('M91 150v31', CREAM, 9),
    path('M85 178q6 4 11 0v10H81c-1-5 1-8 4-10z', LASH),
    line('M84 97 70 123', skin, 7),
    dot(69, 125, 4.6, skin),
    ...lace,
    path('M101 84H88l-1 26c-13 11-20 25-23 39q18 8 37 8z', cloth),
    oval(84, 94, 8.5, 8, cloth),
    shade('M92 114l-12 40 6 1z'),
    path('M100 86c-1 9-13 9-12-2z', CREAM),
    line('M88 110h12', CREAM, 4),
    path('M100 110l-9-6v12z', CREAM),
  );
  // Long hair hangs behind the dress, and the face stands in front of it.
  const small = 'translate(44 -2) scale(.56)';
  const behind = 'scale(1.7857) translate(-44 2)';
  return (
    floor(189, 34) +
    moved(
      small,
      hair(
        look,
        moved(behind, line('M100 78v10', skin, 9), dressed, dot(100, 110, 2.6, cloth)) + face(look, false),
      ),
    )
  );
}
