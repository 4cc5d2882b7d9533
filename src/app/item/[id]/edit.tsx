export { EditItemScreen as default } from '@/features/item/editor/item-editor';
