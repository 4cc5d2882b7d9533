import type { Id } from '@/domain/types';

export const DATA_FILE = 'data.json';

export const PHOTOS_FOLDER = 'photos';

export const photoPath = (id: Id): string => `${PHOTOS_FOLDER}/${id}.jpg`;
