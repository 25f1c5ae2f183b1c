export { EditQuestionScreen as default } from '@/features/visits';
