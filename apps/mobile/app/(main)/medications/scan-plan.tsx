export { ScanPlanScreen as default } from '@/features/medications';
