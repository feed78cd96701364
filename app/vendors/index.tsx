export { VendorListScreen as default } from '@/src/features/vendors/components/VendorListScreen';
