export { ReportNameFormScreen as default } from '@/src/features/settings/components/ReportNameFormScreen';
