export { JournalRoute as default } from '@/features/diary/routes';
