export { EditPharmacyItemScreen as default } from '@/features/pharmacy';
