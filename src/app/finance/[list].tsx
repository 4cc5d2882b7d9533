export { ListingScreen as default } from '@/features/finance/listing-screen';
