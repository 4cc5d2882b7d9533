import { boolean, mixed, number, object, string, type AnySchema, type StringSchema } from 'yup';
import { timeOf } from '@/domain/days';
import { idSchema } from '@/domain/schema/field-kinds';
import type { Id, Instant } from '@/domain/types';

export interface BackupRecord {
  id: Id;
  createdAt: Instant;
  deviceName: string;
  itemCount: number;
  /** Of the ZIP. It is 0 in the copy of the record inside that ZIP. */
  sizeBytes: number;
  schemaVersion: number;
  deviceId: Id;
  automatic: boolean;
  /** The device's count of changes, which orders its backups with no trust in its clock. */
  changeCount: number;
  /** Equal for backups that hold the same revisions. */
  digest?: number;
  /** The backups that its device made under an id that it shared with another. */
  supersedes?: Id[];
  /** It holds no photos: they lie in the pool. */
  light?: boolean;
  /** What a light one needs of the pool. Like `missingPhotos`, it stands only in the record beside the ZIP. */
  photoIds?: Id[];
  /** How many photos a whole one lacks, since they were missing on its device. */
  missingPhotos?: number;
}

// Not a list of `idSchema`, which would be slow for thousands.
const ids = mixed((list): list is Id[] => Array.isArray(list) && list.every((id) => typeof id === 'string'));
const count = number().integer().min(0);

export const backupRecordSchema: AnySchema<BackupRecord> = object({
  id: idSchema as StringSchema<Id>,
  createdAt: string()
    .required()
    .datetime({ allowOffset: true })
    .test((text) => !Number.isNaN(timeOf(text))),
  deviceName: string().defined().max(200),
  itemCount: count.required(),
  sizeBytes: count.default(0),
  schemaVersion: count.required(),
  deviceId: string().default(''),
  automatic: boolean().default(false),
  changeCount: count.default(0),
  digest: count,
  supersedes: ids,
  light: boolean(),
  photoIds: ids,
  missingPhotos: count,
}).required();

/** Of two that hold the same, the light one is first: it is the quicker to read. */
export const newestFirst = (a: BackupRecord, b: BackupRecord): number =>
  (a.deviceId === b.deviceId &&
    (b.changeCount - a.changeCount || Number(b.light ?? false) - Number(a.light ?? false))) ||
  timeOf(b.createdAt) - timeOf(a.createdAt);
