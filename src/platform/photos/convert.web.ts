import pLimit from 'p-limit';
import { workerOnDemand } from '../workers.web';
import type * as Convert from './convert';
import type { Converter } from './convert-worker.web';

// Two, so that a thumbnail need not wait for the next large photo.
const idle = Array.from({ length: 2 }, () =>
  workerOnDemand<Converter>(() => new Worker(new URL('./convert-worker.web', window.location.href))),
);
const inTurn = pLimit(idle.length);

export const toJpeg: typeof Convert.toJpeg = (source, side) =>
  inTurn(() => {
    const worker = idle.pop()!;
    return worker()
      .then((convert) => convert(source as Blob, side))
      .finally(() => idle.push(worker));
  });
