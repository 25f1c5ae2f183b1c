export { PharmacyScreen as default } from '@/features/pharmacy';
