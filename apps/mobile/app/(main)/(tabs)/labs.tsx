export { LabsTab as default } from '@/features/household';
