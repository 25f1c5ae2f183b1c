export { SharedLabHistoryScreen as default } from '@/features/labs';
