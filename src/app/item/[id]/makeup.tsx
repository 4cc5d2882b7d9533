export { SessionEditorScreen as default } from '@/features/item/makeup/session-editor';
