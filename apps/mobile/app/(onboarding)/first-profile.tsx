export { FirstProfileScreen as default } from '@/features/onboarding';
