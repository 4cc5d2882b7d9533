export { NewItemScreen as default } from '@/features/item/editor/item-editor';
