// What the screens load on demand, as one file.
export { Backups } from '@/backup/backups';
export { copyPhotos } from '@/backup/copy-photos';
export { openBackup } from '@/backup/format/open-backup';
export { checkBackup, lossesOf, restore } from '@/backup/restore';
export { prepareMerge, reviewMerge } from './merge/review';
