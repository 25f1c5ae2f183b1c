export { NewPharmacyItemScreen as default } from '@/features/pharmacy';
