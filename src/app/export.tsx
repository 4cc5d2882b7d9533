export { ExportRoute as default } from '@/features/spreadsheets/routes';
