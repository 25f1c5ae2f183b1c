export { ImportDataScreen as default } from '@/features/backup';
