import pLimit from 'p-limit';
import { KINDS, type RecordKind, type Records } from '@/domain/kinds';
import { applyChanges } from '@/domain/merge/three-way';
import { Refusal } from '@/domain/refusal';
import type { Item, Photo } from '@/domain/types';
import { storePicture } from '@/journal/add-photo';
import { byId } from '@/journal/change';
import { checksumOf } from '@/journal/checksums';
import { deviceValue, type DeviceValue } from '@/journal/device-state';
import { stamped } from '@/journal/edits';
import type { Journal } from '@/journal/journal';
import { report, type TaskControl } from '@/journal/progress';
import type { Snapshot } from '@/journal/snapshot';
import { writeUndoably } from '@/journal/stored-undo';
import type { Undo } from '@/journal/undo';
import { pictureSourceOf } from '@/platform/photos/from-bytes';
import type { Picture } from '../read/table';
import { NO_CHOICES, type Choices } from './choices';
import { derivedId } from './ids';
import { entriesToWrite, type Entry, type Preview, type Update } from './preview';

type Remembered = Pick<Choices, 'answers' | 'targets' | 'tabs' | 'withHiddenRows'>;

const REMEMBERED: DeviceValue<[list: string, Remembered][]> = deviceValue('importChoices', []);
const MAX_REMEMBERED = 20;

/** "Dolls (2).csv" is a later copy of "Dolls.xlsx". Pasted cells have no name to be known by. */
const listNamed = (fileName: string) => /^(.+?)( ?\(\d+\))?\.\w+$/.exec(fileName)?.[1];

/** A list that is imported again starts from what the collector chose last time. */
export const choicesFor = (snapshot: Snapshot, fileName: string): Choices => ({
  ...NO_CHOICES,
  ...snapshot.device(REMEMBERED).find(([list]) => list === listNamed(fileName))?.[1],
});

function remembering(snapshot: Snapshot, fileName: string, { rows: _, ...choices }: Choices) {
  const list = listNamed(fileName);
  const others = snapshot.device(REMEMBERED).filter(([other]) => other !== list);
  return list ? REMEMBERED.set([[list, choices], ...others.slice(0, MAX_REMEMBERED - 1)]) : {};
}

const keyOf = ({ size, checksum }: Picture) => `${size} ${checksum}`;

/** Two at a time, so that memory holds few of them. One that cannot be read is missing from the answer. */
async function storePictures(
  journal: Journal,
  all: readonly Picture[],
  control: TaskControl,
): Promise<Map<string, Photo>> {
  const pictures = new Map(all.map((picture) => [keyOf(picture), picture]));
  const photos = new Map<string, Photo>();
  const queue = pLimit(2);
  let done = 0;
  async function store(key: string, picture: Picture) {
    report(control, done / pictures.size);
    try {
      const source = pictureSourceOf(await picture.read());
      const idOf = (jpeg: Uint8Array) => derivedId(`${key} ${jpeg.length} ${checksumOf(jpeg)}`);
      photos.set(key, await storePicture(journal, { ...picture, source }, idOf));
    } catch (error) {
      // A picture that is refused is told of by its absence.
      if (!(error instanceof Refusal)) throw error;
    }
    done += 1;
  }
  await Promise.all([...pictures].map(([key, picture]) => queue(store, key, picture))).finally(
    queue.clearQueue,
  );
  return photos;
}

/** What has come in since the preview is not added twice, and an edit made since then stays. */
function toWrite<Name extends 'items' | 'orders'>(
  snapshot: Snapshot,
  now: Date,
  kind: Name,
  record: Records[Name],
  before: Records[Name] | undefined,
): Records[Name][] {
  const latest = snapshot.find(kind, record.id);
  if (!before) return latest ? [] : [stamped(record, undefined, now)];
  if (!latest) return [];
  const shape: RecordKind<Records[Name]> = KINDS[kind];
  return [
    stamped({ ...applyChanges(shape, before, record, latest), importKey: record.importKey }, latest, now),
  ];
}

export interface Imported {
  undo: Undo;
  /** The entries with a picture that could not be read. */
  withoutPicture: Entry[];
}

/** One transaction, which can be undone for 30 days. It can be cancelled while the pictures are being stored. */
export async function importPreview(
  journal: Journal,
  preview: Preview,
  { name, choices, ...control }: TaskControl & { name: string; choices: Choices },
): Promise<Imported> {
  const entries = entriesToWrite(preview);
  const pictured = entries.filter((entry) => entry.pictures.length > 0);
  const pictures = pictured.flatMap((entry) => entry.pictures);
  // A picture takes about as long as this many rows.
  const share = pictures.length / (pictures.length + entries.length / 200);
  const photos = await storePictures(journal, pictures, {
    ...control,
    onProgress: (part) => control.onProgress?.(part * share),
  });
  report(control, share);
  const withPhotos = ({ item, pictures: own }: Entry): Item =>
    own.length === 0
      ? item
      : { ...item, photoIds: [...new Set(own.flatMap((picture) => photos.get(keyOf(picture))?.id ?? []))] };

  const orders = preview.orders.filter(({ isChosen }) => isChosen);
  const linked = new Set(entries.flatMap(({ item }) => item.ocIds));
  const undo = await writeUndoably(
    journal,
    { kind: 'import', deviceName: name },
    (snapshot) => {
      const now = journal.now();
      const characters = preview.characters.filter(({ id }) => linked.has(id) && !snapshot.character(id));
      return {
        items: byId(
          entries.flatMap((entry) =>
            toWrite(snapshot, now, 'items', withPhotos(entry), (entry as Update).before),
          ),
        ),
        orders: byId(orders.flatMap(({ order, before }) => toWrite(snapshot, now, 'orders', order, before))),
        characters: byId(characters.map((character) => stamped(character, undefined, now))),
        photos: [...photos.values()],
        device: remembering(snapshot, name, choices),
      };
    },
    (part) => control.onProgress?.(share + part * (1 - share)),
  );
  return {
    undo,
    withoutPicture: pictured.filter((entry) => entry.pictures.some((picture) => !photos.has(keyOf(picture)))),
  };
}
