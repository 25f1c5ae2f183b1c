export { NewQuestionScreen as default } from '@/features/visits';
