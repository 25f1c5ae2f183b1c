export { NewLabValueScreen as default } from '@/features/labs';
