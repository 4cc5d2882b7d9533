export { EditOrderScreen, NewOrderScreen } from './order-editor';
export { OrderScreen } from './order-page';
