import { decode, Parser } from 'saxen';
import { checkpoint, type TaskControl } from '@/journal/progress';
import type { ZipFile } from '@/platform/zip';
import { MAX_CELL_LENGTH, MAX_UNPACKED_MB, MB, tooLargeUnpacked } from '../limits';
import { listParts, type Part } from './archive';

/** The value of an attribute of the element that was just opened, or `''`. */
export type Attribute = (name: string) => string;

/** What to do at the elements of an XML part, by their names without a prefix. */
export interface Visitor {
  open?: Record<string, (attribute: Attribute) => void>;
  /** Gets the text since the last element was opened. */
  close?: Record<string, (text: string) => void>;
}

export interface Relation {
  /** The last word of its type: `worksheet`, `image`, `hyperlink`. */
  type: string;
  /** A part's path, or an address outside the workbook. */
  target: string;
}

// A real sheet packs about ten to one.
const MAX_PACKING = 100;

const unprefixed = (name: string) => name.slice(name.indexOf(':') + 1);

/** The parser's own decoding cuts characters such as emoji in half. */
const decoded = (text: string) =>
  text.includes('&')
    ? decode(
        text.replace(/&#(\d{5,7}|x[\da-f]{5,6});/gi, (_, code) => String.fromCodePoint(Number(`0${code}`))),
      )
    : text;

function resolve(from: string, target: string): string {
  const steps = target.startsWith('/') ? [] : from.split('/').slice(0, -1);
  for (const step of target.toLowerCase().split('/')) {
    if (step === '..') steps.pop();
    else if (step && step !== '.') steps.push(step);
  }
  return steps.join('/');
}

/** The parts of an XLSX file, and the relations that lead from one to the next. */
export class Package {
  private unpacked = 0;

  private constructor(
    readonly name: string,
    readonly parts: ReadonlyMap<string, Part>,
    private readonly xmlSize: number,
    private readonly control: TaskControl,
  ) {}

  static async open(file: ZipFile, control: TaskControl): Promise<Package> {
    const parts = await listParts(file);
    let [size, packedSize] = [0, 0];
    for (const part of parts.values()) {
      if (!/\.(xml|rels)$/.test(part.path)) continue;
      size += part.size;
      packedSize += part.packedSize;
    }
    if (size > Math.min(MAX_UNPACKED_MB * MB, 10 * MB + packedSize * MAX_PACKING))
      throw tooLargeUnpacked(file.name);
    return new Package(file.name, parts, size, control);
  }

  /** A part that is missing is taken as empty. */
  async visit(path: string | undefined, { open = {}, close = {} }: Visitor): Promise<void> {
    const [opening, closing] = [new Map(Object.entries(open)), new Map(Object.entries(close))];
    const decoder = new TextDecoder();
    const parser = new Parser();
    let [text, sinceTag] = ['', 0];
    let attributes: () => Record<string, string>;
    const attribute: Attribute = (name) => {
      const all = attributes();
      // A relation's id has a prefix, which each program chooses for itself.
      const key = name[0] === ':' ? Object.keys(all).find((other) => other.endsWith(name)) : name;
      return decoded(all[key ?? ''] ?? '');
    };
    parser.on('openTag', (name, all) => {
      text = '';
      sinceTag = 0;
      attributes = all;
      opening.get(unprefixed(name))?.(attribute);
    });
    parser.on('text', (piece) => (text += decoded(piece)));
    parser.on('cdata', (piece) => (text += piece));
    parser.on('closeTag', (name) => closing.get(unprefixed(name))?.(text));

    const part = this.parts.get(path ?? '');
    await part?.stream((piece) => {
      this.unpacked += piece.length;
      // Twice, since a part may be read for two tabs.
      if (sinceTag > 10 * MAX_CELL_LENGTH || this.unpacked > 2 * this.xmlSize)
        throw tooLargeUnpacked(this.name);
      sinceTag += piece.length;
      parser.write(decoder.decode(piece, { stream: true }));
      return checkpoint(this.control, Math.min(1, this.unpacked / this.xmlSize));
    });
    if (part?.size) parser.end();
  }

  /** By their ids. */
  async relationsOf(path: string): Promise<Map<string, Relation>> {
    const relations = new Map<string, Relation>();
    await this.visit(path.replace(/[^/]*$/, '_rels/$&.rels'), {
      open: {
        Relationship(attribute) {
          const target = attribute('Target');
          relations.set(attribute('Id'), {
            type: attribute('Type').split('/').at(-1)!,
            target: attribute('TargetMode') === 'External' ? target : resolve(path, target),
          });
        },
      },
    });
    return relations;
  }
}

export const targetOf = (relations: ReadonlyMap<string, Relation>, type: string): string | undefined =>
  [...relations.values()].find((relation) => relation.type === type)?.target;

export const isTrue = (value: string): boolean => value === '1' || value === 'true';

/** A row as the spreadsheet numbers it, and a column counted from 0. */
export interface Position {
  row: number;
  column: number;
}

/** Of a reference such as `B12`. */
export function positionOf(reference: string): Position {
  let [column, at] = [0, 0];
  for (; reference.charCodeAt(at) >= 65; at += 1) column = column * 26 + reference.charCodeAt(at) - 64;
  return { row: parseInt(reference.slice(at)), column: column - 1 };
}

/** Gathers a text that may come in runs of several styles, without the readings of its kanji. */
export function textRuns(): Required<Visitor> & { take(): string } {
  let [text, isReading] = ['', false];
  return {
    open: { rPh: () => (isReading = true) },
    close: { rPh: () => (isReading = false), t: (run) => (text += isReading ? '' : run) },
    take() {
      const whole = text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));
      text = '';
      return whole.replace(/\r\n?/g, '\n');
    },
  };
}
