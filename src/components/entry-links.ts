import { router } from 'expo-router';
import type { Entry, Id } from '@/domain/types';

/** What a new entry starts with. `items` are ids with commas between them. */
export type EntryStart = { items?: string; character?: Id; kind?: 'look' };

export function newEntryAddress(start: EntryStart): string {
  const query = Object.entries(start).flatMap(([key, value]) => (value ? `${key}=${value}` : []));
  return ['/entry/new', query.join('&')].filter(Boolean).join('?');
}

export const writeEntry = (start: EntryStart = {}): void => router.push(newEntryAddress(start));

export const openEntry = ({ id }: Entry): void => router.push(`/entry/${id}`);
