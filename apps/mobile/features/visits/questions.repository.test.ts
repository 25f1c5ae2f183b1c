import { insertProfile } from '@/features/profiles/profiles.repository';
import { moveReportToProfile } from '@/features/reports/filing/filing.repository';
import { deleteReport, insertReport } from '@/features/reports/reports.repository';
import { createTestDatabase } from '@/test/database';

import {
  insertQuestion,
  listQuestions,
  setQuestionAsked,
  updateQuestion,
} from './questions.repository';

async function createQuestion() {
  const database = await createTestDatabase();
  const profileId = await insertProfile(database, { displayName: 'Anna' });
  await insertReport(database, { id: 'letter', profileId, sourceLang: 'de', targetLang: 'en' }, []);
  await insertQuestion(database, { profileId, reportId: 'letter', text: 'May I fly?' });
  const [question] = await listQuestions(database, profileId);
  return { database, profileId, question };
}

test('does not add a question that is open already', async () => {
  const { database, profileId, question } = await createQuestion();

  await insertQuestion(database, question);

  expect(await listQuestions(database, profileId)).toHaveLength(1);
});

test('adds a question again after it was asked', async () => {
  const { database, profileId, question } = await createQuestion();
  await setQuestionAsked(database, question.id, true);

  await insertQuestion(database, question);

  expect(await listQuestions(database, profileId)).toHaveLength(2);
});

test('marks a question as asked when it receives an answer', async () => {
  const { database, profileId, question } = await createQuestion();

  await updateQuestion(database, question.id, { text: question.text, answer: 'In six weeks' });

  expect(await listQuestions(database, profileId)).toMatchObject([{ isAsked: true }]);
});

test('keeps a question when its report is deleted', async () => {
  const { database, profileId } = await createQuestion();

  await deleteReport(database, 'letter');

  expect(await listQuestions(database, profileId)).toMatchObject([{ reportId: null }]);
});

test('moves a question with its report to another profile', async () => {
  const { database } = await createQuestion();
  const otherProfileId = await insertProfile(database, { displayName: 'Ben' });

  await moveReportToProfile(database, 'letter', otherProfileId);

  expect(await listQuestions(database, otherProfileId)).toHaveLength(1);
});
