export { ScanPackageScreen as default } from '@/features/medications';
