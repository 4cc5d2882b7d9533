import { tooLargeUnpacked, MB } from '../limits';
import type { Picture } from '../table';
import { bytesOf } from './archive';
import { targetOf, type Package, type Position, type Relation } from './package';

const MAX_PICTURE_BYTES = 100 * MB;

function pictureOf(parts: Package, relation: Relation | undefined): Picture | undefined {
  const part = parts.parts.get(relation?.target ?? '');
  if (!part) return undefined;
  const { path, size, checksum } = part;
  if (size > MAX_PICTURE_BYTES) throw tooLargeUnpacked(parts.name);
  return { name: path.split('/').at(-1)!, size, checksum, read: () => bytesOf(part) };
}

export interface FloatingPicture extends Position {
  /** How far below the top of its row it starts, in points. */
  offset: number;
  picture: Picture;
}

const UNITS_IN_A_POINT = 12_700;

/** The pictures that float over a tab, each with the cell of its top left corner. */
export async function readFloatingPictures(
  parts: Package,
  path: string | undefined,
): Promise<FloatingPicture[]> {
  if (!path) return [];
  const relations = await parts.relationsOf(path);
  const found: FloatingPicture[] = [];
  const corner = { row: 1, column: 0, offset: 0 };
  let [isCorner, isFallback] = [false, false];
  await parts.visit(path, {
    open: {
      from: () => (isCorner = true),
      Fallback: () => (isFallback = true),
      absoluteAnchor: () => Object.assign(corner, { row: 1, column: 0, offset: 0 }),
      blip(attribute) {
        const picture = pictureOf(parts, relations.get(attribute(':embed')));
        if (picture && !isFallback) found.push({ ...corner, picture });
      },
    },
    close: {
      from: () => (isCorner = false),
      Fallback: () => (isFallback = false),
      col: (text) => isCorner && (corner.column = Number(text)),
      row: (text) => isCorner && (corner.row = Number(text) + 1),
      rowOff: (text) => isCorner && (corner.offset = Number(text) / UNITS_IN_A_POINT),
    },
  });
  return found;
}

/** The pictures that stand in cells, by what a cell calls them. */
export type CellPictures = Map<string, Picture | undefined>;

/** In Excel a cell has the number of a metadata block, which leads to a rich value, and that to a relation. */
async function addExcelPictures(pictures: CellPictures, parts: Package, workbook: Map<string, Relation>) {
  const path = targetOf(workbook, 'richValueRel');
  if (!path) return;
  const relations = await parts.relationsOf(path);
  const relationIds: string[] = [];
  await parts.visit(path, { open: { rel: (at) => relationIds.push(at(':id')) } });

  const structures: string[][] = [];
  await parts.visit(targetOf(workbook, 'rdRichValueStructure'), {
    open: { s: () => structures.push([]), k: (at) => structures.at(-1)!.push(at('n')) },
  });
  const values: { keys: string[]; fields: string[] }[] = [];
  await parts.visit(targetOf(workbook, 'rdRichValue'), {
    open: { rv: (at) => values.push({ keys: structures[Number(at('s'))] ?? [], fields: [] }) },
    close: { v: (text) => values.at(-1)!.fields.push(text) },
  });

  const valueIndexes: number[] = [];
  let block = 0;
  await parts.visit(targetOf(workbook, 'sheetMetadata'), {
    open: {
      rvb: (at) => valueIndexes.push(Number(at('i'))),
      valueMetadata: () => (block = 1),
      rc(at) {
        const value = values[valueIndexes[Number(at('v'))]!];
        const relation = value?.fields[value.keys.indexOf('_rvRel:LocalImageIdentifier')];
        if (block)
          pictures.set(String(block++), pictureOf(parts, relations.get(relationIds[Number(relation)]!)));
      },
    },
  });
}

/** In WPS Office a cell has the formula `DISPIMG("name")`. */
async function addWpsPictures(pictures: CellPictures, parts: Package): Promise<void> {
  const path = 'xl/cellimages.xml';
  const relations = await parts.relationsOf(path);
  let name = '';
  await parts.visit(path, {
    open: {
      cNvPr: (at) => (name = at('name')),
      blip: (at) => pictures.set(name, pictureOf(parts, relations.get(at(':embed')))),
    },
  });
}

export async function readCellPictures(
  parts: Package,
  workbook: Map<string, Relation>,
): Promise<CellPictures> {
  const pictures: CellPictures = new Map();
  await addExcelPictures(pictures, parts, workbook);
  await addWpsPictures(pictures, parts);
  return pictures;
}
