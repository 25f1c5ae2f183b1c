export { ReportsTab as default } from '@/features/household';
