interface Answer<Result> {
  result: Result;
  error?: unknown;
}

/** Calls a worker that uses `answerCalls`. */
export function callWorker<Result>(
  worker: Worker,
  request: unknown,
  transfer: Transferable[] = [],
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<Answer<Result>>) =>
      data.error ? reject(data.error) : resolve(data.result);
    worker.onerror = () => reject(new Error('A background task could not start'));
    worker.postMessage(request, [port2, ...transfer]);
  });
}

export function answerCalls<Request>(answer: (request: Request) => Promise<unknown>): void {
  self.onmessage = ({ data, ports: [port] }: MessageEvent<Request>) =>
    answer(data).then(
      (result) => port!.postMessage({ result }),
      (error: unknown) => port!.postMessage({ error: new Error(String(error)) }),
    );
}
