export { EditOrderRoute as default } from '@/features/orders/routes';
