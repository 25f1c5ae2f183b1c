export { LabReviewScreen as default } from '@/features/labs';
