export { EditQuestionScreen } from './edit-question-screen';
export { NewQuestionScreen } from './new-question-screen';
export { QuestionsScreen } from './questions-screen';
