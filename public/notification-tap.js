// Part of the service worker: on a phone, a browser's notifications belong to it.
self.addEventListener('notificationclick', (event) => {
  const { itemId } = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      page?.postMessage({ itemId });
      return page ? page.focus() : self.clients.openWindow(`/item/${itemId}`);
    }),
  );
});
