import { test as base, expect, type BrowserContext } from '@playwright/test';

export { expect };

/** Collects what must never happen: an error on the page, or a request that leaves the app's origin. */
export function watch(context: BrowserContext, faults: string[]) {
  context.on('weberror', (error) => faults.push(String(error.error())));
  context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
  context.on(
    'request',
    (request) => /^(blob:)?http:\/\/localhost:|^data:/.test(request.url()) || faults.push(request.url()),
  );
}

export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context }, run) => {
      const faults: string[] = [];
      watch(context, faults);
      await run(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
