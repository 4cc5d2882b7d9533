import { nth, type Look } from './looks';
import { CREAM, dot, floor, GOLD, LASH, line, mirrored, moved, oval, path, shade, WOOD } from './pen';

export function eyeball({ eyes }: Look): string {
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

function dress(cloth: string): string {
  const lace = [50, 61, 72, 83, 94].map((x, step) => dot(x, 155 + Math.sqrt(step) * 5.5, 7, CREAM)).join('');
  return (
    mirrored(
      lace,
      path('M101 50H82L80 94C62 112 50 132 44 152q26 13 57 13z', cloth),
      oval(72, 64, 15, 13, cloth),
      shade('M88 98 70 161l9 2z'),
      path('M100 52c-2 14-20 14-18-3z', CREAM),
      line('M81 94h19', CREAM, 6),
      path('M100 94 86 86v17z', CREAM),
    ) + dot(100, 94, 4, cloth)
  );
}

function coat(cloth: string): string {
  const buttons = [88, 106, 124].map((y) => dot(91, y, 2.8, GOLD)).join('');
  return (
    mirrored(
      path('M101 48 72 54C58 76 50 104 46 132l17 4 11-38-10 66h37z', cloth),
      shade('M74 98l2-22-8 40z'),
      path('M100 76 88 48l-12 6 6 16z', CREAM),
      buttons,
      line('M47 131l16 4', CREAM, 5),
    ) + line('M100 78v85', LASH, 1.5, 0.3)
  );
}

const pinafore = (cloth: string) =>
  mirrored(
    line('M83 51l4 30', cloth, 7),
    path('M101 76H83v28C68 120 58 140 54 160q22 8 47 8z', cloth),
    shade('M83 100h17v7H80z'),
    dot(88, 82, 2.8, GOLD),
    line('M59 154q20 7 41 7', CREAM, 1.5, 0.8),
  ) + path('M87 122h26v12c0 16-26 16-26 0z', CREAM);

const cape = (cloth: string) =>
  mirrored(
    path('M101 48 78 53C58 74 44 112 38 146q26 14 56 12l7-70z', cloth),
    shade('M78 84 60 154l9 2z'),
    line('M39 147q25 13 54 11', CREAM, 7),
    path('M100 68C86 78 66 72 72 54l16-8z', CREAM),
    line('M100 68q-8 14-8 28', CREAM, 2),
    dot(92, 99, 5, CREAM),
  );

export const clothes = ({ cloth, style }: Look): string =>
  line('M100 44v-8c10-4 6-15-1-14M72 56l28-12 28 12', WOOD, 3.5) +
  nth([dress, coat, pinafore, cape], style)(cloth);

export function shoes({ cloth, style }: Look): string {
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
    dot(19, 68, 3, GOLD) +
    path('M-2 84h80v8H26l-4-3v9H0z', LASH);
  const shoe = style % 2 ? maryJane : boot;
  return floor(156, 66) + moved('translate(84 44)', shoe) + moved('translate(40 56)', shoe);
}

function cottage(cloth: string): string {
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

function tower(cloth: string): string {
  const star = (x: number, y: number, size: number) =>
    moved(`translate(${x} ${y}) scale(${size})`, path('M0-10l3 7 7 3-7 3-3 7-3-7-7-3 7-3z', '#E9BE5C'));
  return (
    floor(176, 48) +
    path('M76 80h48l5 94H71z', CREAM) +
    path('M100 30c8 22 20 40 36 54H64c16-14 28-32 36-54z', cloth) +
    path('M91 118v-14c0-12 18-12 18 0v14z', '#F6D98E') +
    line('M100 96v22M91 107h18', WOOD, 2) +
    line('M87 121h26', cloth, 4) +
    path('M89 174v-24c0-15 22-15 22 0v24z', cloth) +
    mirrored(dot(67, 167, 9, '#8DB596')) +
    star(100, 24, 1.1) +
    star(50, 58, 0.7) +
    star(150, 48, 0.55) +
    star(152, 112, 0.7)
  );
}

export const dollhouse = ({ cloth, style }: Look): string => nth([cottage, tower], style)(cloth);

export function accessory({ cloth }: Look): string {
  const hat = moved(
    'rotate(-8 100 84)',
    oval(100, 92, 66, 20, '#E8CB94'),
    line('M46 94c20 17 88 17 108 0', '#4A2030', 1.2, 0.14),
    path('M66 88c-4-56 72-56 68 0-16 12-52 12-68 0z', '#F3DDAF'),
    path('M66.5 75c16 11 51 11 67 0l.5 13c-16 12-52 12-68 0z', cloth),
    path('M122 88l-13-12-3 19zM122 88l12-15 7 19zM122 88l-5 30 7-4 5 5zM122 88l15 26 2-8 7-1z', cloth),
    dot(122, 88, 4.5, CREAM),
  );
  const glasses = mirrored(
    dot(77, 143, 17, '#fff', 0.55),
    line('M60 143a17 17 0 1 0 34 0 17 17 0 1 0-34 0l-9-5M94 140q3-3 6-3', '#B98A45', 3),
    line('M69 139q2-5 8-6', '#fff', 2.5),
  );
  return floor(168, 50) + hat + glasses;
}

export function kit({ cloth, hair: yarn }: Look): string {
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
