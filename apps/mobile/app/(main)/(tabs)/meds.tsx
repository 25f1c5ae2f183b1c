export { MedsScreen as default } from '@/features/medications';
