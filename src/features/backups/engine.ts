// One file on demand: what two such files share would load before the Gallery.
export { BackupService } from '@/backup/service';
export { ReviewSheet } from './review-sheet';
