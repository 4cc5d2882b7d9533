import { Refusal } from '@/domain/refusal';
import type { TaskControl } from '@/journal/progress';
import { logError } from '@/platform/log';
import type { ZipFile } from '@/platform/zip';
import { MAX_CELLS, notASpreadsheet, CellCounter, tooManyCells } from '../limits';
import { cellMaker, type Table } from '../table';
import { isTrue, Package, targetOf, textRuns } from './package';
import { readCellPictures } from './pictures';
import { readSheet } from './sheet';
import { readStyles } from './styles';

async function readStrings(parts: Package, path: string | undefined): Promise<string[]> {
  const strings: string[] = [];
  const runs = textRuns();
  await parts.visit(path, {
    open: runs.open,
    close: {
      ...runs.close,
      si() {
        if (strings.push(runs.take()) > MAX_CELLS) throw tooManyCells(parts.name);
      },
    },
  });
  return strings;
}

async function readTabs(parts: Package): Promise<Table[]> {
  const path = targetOf(await parts.relationsOf(''), 'officeDocument') ?? 'xl/workbook.xml';
  const relations = await parts.relationsOf(path);
  const tabs: { name: string; isHidden: boolean; id: string }[] = [];
  let from1904 = false;
  await parts.visit(path, {
    open: {
      workbookPr: (at) => (from1904 ||= isTrue(at('date1904'))),
      sheet: (at) => tabs.push({ name: at('name'), isHidden: /hidden/i.test(at('state')), id: at(':id') }),
    },
  });
  if (tabs.length === 0) throw notASpreadsheet(parts.name);

  const shared = {
    strings: await readStrings(parts, targetOf(relations, 'sharedStrings')),
    cellOf: cellMaker(parts.name),
    styleAt: await readStyles(parts, targetOf(relations, 'styles'), from1904),
    pictures: await readCellPictures(parts, relations),
  };
  const counter = new CellCounter(parts.name);
  const tables: Table[] = [];
  for (const { name, isHidden, id } of tabs) {
    const relation = relations.get(id);
    // The other kinds of tab hold a chart or a dialog, and no cells.
    if (relation?.type !== 'worksheet') continue;
    tables.push({
      name,
      isHidden,
      from1904,
      lines: await readSheet(parts, relation.target, shared, counter),
    });
  }
  return tables;
}

/** Reads every tab of an XLSX file. */
export async function readWorkbook(file: ZipFile, control: TaskControl): Promise<Table[]> {
  try {
    return await readTabs(await Package.open(file, control));
  } catch (error) {
    if (error instanceof Refusal || control.signal?.aborted) throw error;
    logError('reading a workbook', error);
    throw notASpreadsheet(file.name);
  }
}
