import type { Item, Purchase } from '../types';

/** Only these are opened: another scheme could run a script or start another app. */
export const isWebLink = (link: string): boolean => /^https?:\/\/[^\s/]\S*$/i.test(link.trim());

/** A wish that has been ordered. Its link moves to the notes, so that it is not lost. */
export function asOrdered(item: Item, purchase: Purchase | null): Item {
  const link = item.wish?.link ?? '';
  const notes = item.notes.includes(link) ? item.notes : [item.notes, link].filter(Boolean).join('\n');
  return { ...item, notes, wish: null, purchase };
}
