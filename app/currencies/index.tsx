export { CurrenciesScreen as default } from '@/src/features/currencies/components/CurrenciesScreen';
