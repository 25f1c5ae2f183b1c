export { ReturningScreen as default } from '@/features/onboarding';
