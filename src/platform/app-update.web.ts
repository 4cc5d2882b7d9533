import { Workbox } from 'workbox-window';
import type * as AppUpdate from './app-update';
import { logged } from './log';

/**
 * A browser keeps a script's compiled code beside the stored copy that it ran, and a first visit ran none. So the
 * stored copy is run now, and the next launch need not compile it. Metro ignores modules that it already has.
 */
function compileStoredScript() {
  const { src } = document.querySelector<HTMLScriptElement>('script[src*="/main-"]')!;
  document.head.append(Object.assign(document.createElement('script'), { src }));
}

export const watchForUpdate: typeof AppUpdate.watchForUpdate = (offer) => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/service-worker.js');
  worker.addEventListener('waiting', () => {
    // After a forced reload the page is the new version already, and the old one could not open its journal again.
    if (!navigator.serviceWorker.controller) return worker.messageSkipWaiting();
    offer(() => {
      worker.addEventListener('controlling', () => location.reload());
      worker.messageSkipWaiting();
    });
  });
  worker.addEventListener('controlling', ({ isUpdate }) => isUpdate || compileStoredScript());
  // Where it cannot be registered the app still works, for as long as its server does.
  worker.register().catch(logged('registering the service worker'));
};
