import { t } from '@lingui/core/macro';
import type { Id, Item, PhotoFocus } from './types';

export type Point = Omit<PhotoFocus, 'photoId'>;

/** Where a standing doll's face is. */
export const USUAL_FOCUS: Point = { x: 50, y: 15 };

export const focusOf = (focuses: readonly PhotoFocus[], photoId: Id): Point =>
  focuses.find((focus) => focus.photoId === photoId) ?? USUAL_FOCUS;

/** Those of photos that have since been removed go. */
export const withFocus = (
  { photoIds, focuses }: Pick<Item, 'photoIds' | 'focuses'>,
  photoId: Id,
  { x, y }: Point,
): PhotoFocus[] => [
  ...focuses.filter((focus) => focus.photoId !== photoId && photoIds.includes(focus.photoId)),
  { photoId, x, y },
];

export const describeFocus = ({ x, y }: Point): string => t`${x}% from the left, ${y}% from the top`;

export const withinPhoto = (percent: number): number => Math.round(Math.min(100, Math.max(0, percent)));

/**
 * How much of what a crop cuts off lies to the left and above, in per cent. It needs no sizes: a crop that
 * keeps half of the photo is centred on the focus, and any that keeps a quarter holds it.
 */
export const cropAround = ({ x, y }: Point): { left: number; top: number } => ({
  left: withinPhoto(2 * x - 50),
  top: withinPhoto(2 * y - 50),
});

/** The first photo of each record that has one. */
export const coverIdsOf = (records: readonly { photoIds: readonly Id[] }[]): Id[] =>
  records.flatMap(({ photoIds }) => photoIds.slice(0, 1));
