import DataLoader from 'dataloader';
import type { PhotoSize } from './store';

const MAX_ADDRESSES = 600;

export type PhotoKey = [id: string, size: PhotoSize];

interface AddressMaker {
  makeAddresses(keys: readonly PhotoKey[]): Promise<(string | null)[]>;
  dropAddresses(addresses: string[]): Promise<void>;
}

interface Addresses {
  peek(...key: PhotoKey): string | undefined;
  /** Null if there is no such file. */
  find(...key: PhotoKey): Promise<string | null>;
}

/** The latest addresses of photos. Those that one drawing asks for are made together, and so are drawn together. */
export function keepAddresses(maker: () => Promise<AddressMaker>): Addresses {
  const made = new Map<string, { key: PhotoKey; address: string }>();

  async function make(keys: readonly PhotoKey[]) {
    const { makeAddresses, dropAddresses } = await maker();
    const addresses = await makeAddresses(keys);
    keys.forEach((key, at) => {
      const address = addresses[at];
      if (address) made.set(String(key), { key, address });
      else loader.clear(key);
    });
    const oldest = [...made.values()].slice(0, -MAX_ADDRESSES);
    for (const { key } of oldest) {
      made.delete(String(key));
      loader.clear(key);
    }
    if (oldest.length > 0) void dropAddresses(oldest.map(({ address }) => address));
    return addresses;
  }

  const loader = new DataLoader(make, { cacheKeyFn: String, batchScheduleFn: (run) => queueMicrotask(run) });
  return { peek: (...key) => made.get(String(key))?.address, find: (...key) => loader.load(key) };
}
