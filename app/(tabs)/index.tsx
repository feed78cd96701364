export { DashboardScreen as default } from '@/src/features/dashboard/components/DashboardScreen';
