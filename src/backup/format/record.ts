import { boolean, number, object, string, type AnySchema, type StringSchema } from 'yup';
import { timeOf } from '@/domain/days';
import { idSchema } from '@/domain/field-kinds';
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
}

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
}).required();

export const newestFirst = (a: BackupRecord, b: BackupRecord): number =>
  (a.deviceId === b.deviceId && b.changeCount - a.changeCount) || timeOf(b.createdAt) - timeOf(a.createdAt);
