export { ScanPharmacyItemScreen as default } from '@/features/pharmacy';
