export { EntryRoute as default } from '@/features/diary/routes';
