export { NewEntryRoute as default } from '@/features/diary/routes';
