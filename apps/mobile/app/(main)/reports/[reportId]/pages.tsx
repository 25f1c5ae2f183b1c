export { ChangePagesScreen as default } from '@/features/reports';
