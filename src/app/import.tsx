export { ImportRoute as default } from '@/features/spreadsheets/routes';
