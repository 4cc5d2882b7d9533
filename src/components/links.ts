import { router } from 'expo-router';
import type { Bill } from '@/domain/payments/bill';
import type { Character, Entry, Id, Item } from '@/domain/types';

/** What a new entry starts with. `items` are ids with commas between them. */
export type EntryStart = { items?: string; character?: Id; kind?: 'look' };

export function newEntryAddress(start: EntryStart): string {
  const query = Object.entries(start).flatMap(([key, value]) => (value ? `${key}=${value}` : []));
  return ['/entry/new', query.join('&')].filter(Boolean).join('?');
}

export const writeEntry = (start: EntryStart = {}): void => router.push(newEntryAddress(start));

export const openEntry = ({ id }: Entry): void => router.push(`/entry/${id}`);

export const openItem = ({ id }: Pick<Item, 'id'>): void => router.push(`/item/${id}`);

export const openBill = ({ id, order }: Bill): void => router.push(order ? `/order/${id}` : `/item/${id}`);

export const openCharacter = ({ id }: Character): void => router.push(`/character/${id}`);
