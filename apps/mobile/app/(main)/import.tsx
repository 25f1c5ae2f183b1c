export { ImportScreen as default } from '@/features/reports';
