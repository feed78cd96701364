export { AccountsScreen as default } from '@/src/features/accounts/components/AccountsScreen';
