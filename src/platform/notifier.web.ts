import type { Notice, Notifier, Permission } from './notifier-types';

// A timer set for the moment itself would stand still while the computer sleeps.
const LOOK_EVERY_MS = 10_000;

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
};

let pending: readonly Notice[] = [];
let openItem: ((itemId: string) => void) | undefined;

function show({ id, itemId, title, body }: Notice) {
  const options = { body, tag: id, requireInteraction: true, data: { itemId } };
  try {
    new Notification(title, options).onclick = () => {
      window.focus();
      openItem?.(itemId);
    };
  } catch {
    // Browsers on phones notify only through a service worker.
    void navigator.serviceWorker.ready.then((worker) => worker.showNotification(title, options));
  }
}

function showDue() {
  const now = new Date();
  const due = pending.filter((notice) => notice.at <= now);
  pending = pending.filter((notice) => notice.at > now);
  due.forEach(show);
}

setInterval(showDue, LOOK_EVERY_MS);

export const notifier: Notifier = {
  worksWhileClosed: false,
  permission: async () => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'denied'),
  ask: async () => PERMISSIONS[await Notification.requestPermission()],
  async schedule(notices) {
    showDue();
    pending = notices;
  },
  onTap(open) {
    openItem = open;
    // From `public/notification-tap.js`.
    const follow = ({ data }: MessageEvent<{ itemId?: string }>) => data.itemId && open(data.itemId);
    navigator.serviceWorker?.addEventListener('message', follow);
    return () => {
      openItem = undefined;
      navigator.serviceWorker?.removeEventListener('message', follow);
    };
  },
};
