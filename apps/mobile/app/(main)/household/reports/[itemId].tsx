export { SharedReportScreen as default } from '@/features/household';
