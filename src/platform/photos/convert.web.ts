import pLimit from 'p-limit';
import { callWorker } from '../worker-calls.web';
import type * as Convert from './convert';
import type { Jpeg } from './store';

// Two, so that a thumbnail need not wait for the next large photo.
const inTurn = pLimit(2);
const idle: Worker[] = [];

export const toJpeg: typeof Convert.toJpeg = (source, side) =>
  inTurn(async () => {
    const worker = idle.pop() ?? new Worker(new URL('./convert-worker.web', window.location.href));
    return callWorker<Jpeg>(worker, { source, side }).finally(() => idle.push(worker));
  });
