import type { Id } from '@/domain/types';

export const DATA_FILE = 'data.json';

export const photoPath = (id: Id): string => `photos/${id}.jpg`;
