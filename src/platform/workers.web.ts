import { expose, wrap, type Remote } from 'comlink';

/** In a worker: lets the page call these functions. */
export function offer(functions: object): void {
  expose(functions);
  postMessage('ready');
}

/** In the page: the functions that a worker offers. It starts when first needed, and again if it failed to load. */
export function workerOnDemand<Functions>(start: () => Worker): () => Promise<Remote<Functions>> {
  let starting: Promise<Remote<Functions>> | undefined;
  return () =>
    (starting ??= new Promise((resolve, reject) => {
      const worker = start();
      worker.addEventListener('message', () => resolve(wrap<Functions>(worker)), { once: true });
      worker.addEventListener('error', () => {
        starting = undefined;
        reject(new Error('A background task could not start'));
      });
    }));
}
