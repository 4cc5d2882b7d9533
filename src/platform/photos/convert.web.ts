import pLimit from 'p-limit';
import { workerOnDemand } from '../workers.web';
import type * as Convert from './convert';
import type { Converter } from './convert-worker.web';
import type { HeicDecoder } from './heic-worker.web';

// Several, so that a thumbnail need not wait for a large photo. Each starts only when the others are busy.
const idle = Array.from({ length: 4 }, () =>
  workerOnDemand<Converter>(() => new Worker(new URL('./convert-worker.web', window.location.href))),
);
const queue = pLimit(idle.length);

const heicDecoder = workerOnDemand<HeicDecoder>(
  () => new Worker(new URL('./heic-worker.web', window.location.href)),
);

const isHeic = async (file: Blob) => /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/.test(await file.slice(4, 12).text());

export const toJpeg: typeof Convert.toJpeg = (source, side) =>
  queue(async () => {
    const file = source as Blob;
    const worker = idle.pop()!;
    try {
      const convert = await worker();
      // Only Safari reads an iPhone's photos by itself.
      return await convert(file, side).catch(async (error: unknown) => {
        if (!(await isHeic(file))) throw error;
        return convert(await (await heicDecoder())(file), side);
      });
    } finally {
      idle.push(worker);
    }
  });
