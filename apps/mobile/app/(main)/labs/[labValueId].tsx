export { EditLabValueScreen as default } from '@/features/labs';
