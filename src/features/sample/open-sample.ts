import { openDatabaseAsync } from 'expo-sqlite';
import { dayOf } from '@/domain/days';
import type { Id } from '@/domain/types';
import { byId } from '@/journal/change';
import { Journal } from '@/journal/journal';
import type { Bytes } from '@/platform/bytes';
import { embed } from '@/platform/photos/embed';
import type { PhotoLibrary } from '@/platform/photos/store';
import type { Services } from '@/state/services';
import { sampleCollection } from './collection';

/** The sample's drawings, and any photos that are tried out on it, all in memory. */
function memoryLibrary(addresses: Map<Id, string>): PhotoLibrary {
  const files = new Map<Id, Bytes>();
  const locate = async (id: Id) => addresses.get(id) ?? null;
  return {
    locate,
    embedThumbnail: locate,
    peek: (id) => addresses.get(id),
    read: async (id) => files.get(id) ?? null,
    list: async () => [...files.keys()],
    remove: async (ids) => ids.forEach((id) => files.delete(id)),
    async write(jpegs) {
      for (const [id, bytes] of jpegs) {
        files.set(id, bytes);
        addresses.set(id, embed(bytes));
      }
    },
  };
}

/** A journal of its own that is never written to disk. It borrows only the collector's settings. */
export async function openSample(own: Journal): Promise<Services> {
  const { settings } = own.snapshot;
  const { items, characters, orders, entries, pictures } = sampleCollection(
    dayOf(own.now()),
    settings.currency,
  );
  const photos = memoryLibrary(pictures);
  const sqlite = await openDatabaseAsync(':memory:', { useNewConnection: true });
  const journal = await Journal.open({ sqlite, photos, now: own.now, currency: settings.currency });
  await journal.write({
    items: byId(items),
    characters: byId(characters),
    orders: byId(orders),
    entries: byId(entries),
    settings,
  });
  return { journal, photos, isSample: true };
}
