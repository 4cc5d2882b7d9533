// What is imported gets ids that follow from what it is, so two devices that import one list make the same records.
import type { Id } from '@/domain/types';

/** 32 bits, by FNV-1a with a final mix. */
export function hashOf(text: string, seed: number = 0): number {
  let hash = 0x811c9dc5 ^ Math.imul(seed, 0x9e3779b1);
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash ^ (hash >>> 15) ^ text.charCodeAt(at), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const hexOf = (hash: number) =>
  HEX[hash >>> 24]! + HEX[(hash >> 16) & 255] + HEX[(hash >> 8) & 255] + HEX[hash & 255];

/** A UUID of version 8, the one for ids that an app works out itself. 64 bits of it tell texts apart. */
export function derivedId(text: string): Id {
  const [first, last] = [hexOf(hashOf(text, 1)), hexOf(hashOf(text, 2))];
  return [first, last.slice(0, 4), '8000', '8000', last.slice(4) + first].join('-');
}

/** For a payment or a makeup session: its record's id with another ending. */
export const idInside = (ownerId: Id, step: string): Id =>
  ownerId.slice(0, 28) + hexOf(hashOf(step + ownerId.slice(28)));

/** Gives each description an id, and equal ones the next that is not taken. */
export function idMaker(isTaken: (id: Id) => boolean): (description: string) => Id {
  const counts = new Map<string, number>();
  return (description) => {
    let [id, count] = ['', counts.get(description) ?? 0];
    do id = derivedId(`${(count += 1)} ${description}`);
    while (isTaken(id));
    counts.set(description, count);
    return id;
  };
}
