export { ItemDetailScreen as default } from '@/features/item/detail/item-detail';
