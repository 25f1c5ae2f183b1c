export { MedsTab as default } from '@/features/household';
