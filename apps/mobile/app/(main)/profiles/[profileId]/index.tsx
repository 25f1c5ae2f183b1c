export { ProfileScreen as default } from '@/features/household';
