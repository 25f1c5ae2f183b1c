export { LabHistoryScreen as default } from '@/features/labs';
