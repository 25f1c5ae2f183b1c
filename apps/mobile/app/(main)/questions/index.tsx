export { QuestionsScreen as default } from '@/features/visits';
