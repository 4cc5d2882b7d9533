export { EditEntryRoute as default } from '@/features/diary/routes';
