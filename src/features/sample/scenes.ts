// The sample's diary photos: dolls in a setting, 200 units wide and 266 high unless there are several.
import { doll } from '@/components/drawings/figures';
import type { Look } from '@/components/drawings/looks';
import { CREAM, dot, GOLD, line, moved, oval, path, WOOD } from '@/components/drawings/pen';

const HEIGHT = 266;

const band = (top: number, colour: string) => path(`M0 ${top}h400V${HEIGHT}H0z`, colour);
const hill = (colour: string) => path(`M0 214q90-26 200-6t200-6V${HEIGHT}H0z`, colour);

/** Marks that lie about as if by chance, and always alike. */
const scattered = (count: number, depth: number, mark: (x: number, y: number, size: number) => string) =>
  Array.from({ length: count }, (_, n) =>
    mark((n * n * 37 + n * 71) % 400, (n * n * 13 + n * 47) % depth, 1 + (n % 3)),
  ).join('');

const SETTINGS = {
  window:
    band(0, '#F3E3D3') +
    path('M28 176V82a72 62 0 0 1 144 0v94z', '#DDECF6') +
    dot(142, 66, 14, '#FFF6DC') +
    line('M28 176V82a72 62 0 0 1 144 0v94zM100 20v156M28 100h144', CREAM, 5) +
    band(214, WOOD) +
    line('M24 214v-30m0 16-9-12m9 6 9-14', '#74A088', 4) +
    path('M12 208h24l-4 22H16z', '#C5694A'),
  blossom:
    band(0, '#E6F0F6') +
    hill('#C5DDBF') +
    line('M0 44q50-4 84-32M40 36q20 6 30 20M400 50Q260 60 150 8', '#8A614E', 3) +
    scattered(110, 64, (x, y, size) => dot(x, y, 3 + size * 2, size === 2 ? '#FBE3EA' : '#F4BCCB', 0.9)) +
    scattered(30, 250, (x, y) => oval(x, y, 2.6, 1.6, '#F4BCCB')),
  stars:
    band(0, '#2F3560') +
    scattered(90, 200, (x, y, size) => dot(x, y, size / 2, GOLD, 0.9)) +
    dot(164, 40, 17, GOLD) +
    dot(156, 35, 15, '#2F3560') +
    hill('#4B5288'),
  leaves:
    band(0, '#FBEBD0') +
    dot(40, 170, 46, '#F5D29A') +
    hill('#DDAE74') +
    scattered(60, 256, (x, y, size) =>
      path(`M${x} ${y}q10-2 10 9q-10 1-10-9z`, ['#C5694A', '#D59D4B', '#B5503C'][size - 1]!, 0.85),
    ),
  snow:
    band(0, '#C7D7EA') + hill('#F7FAFD') + scattered(100, 220, (x, y, size) => dot(x, y, size, '#fff', 0.9)),
};

export type Setting = keyof typeof SETTINGS;

export function sceneSvg(setting: Setting, dolls: readonly Look[]): string {
  const width = dolls.length > 1 ? 400 : 200;
  const standing = dolls.map((look, place) => {
    const middle = (width * (place + 1)) / (dolls.length + 1);
    return moved(`translate(${middle - 112} 34) scale(1.12)`, doll(look));
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 4}" height="${HEIGHT * 4}" viewBox="0 0 ${width} ${HEIGHT}">${SETTINGS[setting]}${standing.join('')}</svg>`;
}
