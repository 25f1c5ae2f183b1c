export { EditQuestionScreen } from './edit-question-screen';
export { NewQuestionScreen } from './new-question-screen';
export { QuestionsScreen } from './questions-screen';
export { useQuestions } from './questions.queries';
export { insertQuestion, listQuestions, type Question } from './questions.repository';
