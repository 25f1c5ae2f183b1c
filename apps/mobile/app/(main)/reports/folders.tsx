export { FoldersScreen as default } from '@/features/reports';
