export { currenciesOf, splitSign } from '@/domain/currency-signs';
