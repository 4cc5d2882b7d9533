export { NewOrderRoute as default } from '@/features/orders/routes';
