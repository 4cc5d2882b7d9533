import type { BackupPlace } from './types';

export declare const backupPlace: BackupPlace;
