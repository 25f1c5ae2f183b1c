export { FromReportScreen as default } from '@/features/medications';
