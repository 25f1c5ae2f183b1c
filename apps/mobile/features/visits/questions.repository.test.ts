import {
  deleteAppointment,
  saveAppointment,
} from '@/features/appointments/appointments.repository';
import { insertProfile } from '@/features/profiles/profiles.repository';
import { moveReportToProfile } from '@/features/reports/filing/filing.repository';
import { deleteReport, insertReport } from '@/features/reports/reports.repository';
import { createTestDatabase } from '@/test/database';

import {
  attachQuestion,
  insertQuestion,
  listQuestions,
  setQuestionAsked,
  updateQuestion,
} from './questions.repository';

async function createQuestion() {
  const database = await createTestDatabase();
  const profileId = await insertProfile(database, { displayName: 'Anna' });
  await insertReport(database, { id: 'letter', profileId, sourceLang: 'de', targetLang: 'en' }, []);
  await insertQuestion(database, {
    profileId,
    reportId: 'letter',
    appointmentId: null,
    text: 'May I fly?',
  });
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

describe('with an appointment', () => {
  const APPOINTMENT = {
    id: 'visit',
    title: 'Cardiology',
    startsAt: '2027-01-14T09:30:00.000Z',
    durationMin: 30,
    place: null,
    remindMin: null,
  };
  let database;
  let profileId;
  let question;

  beforeEach(async () => {
    ({ database, profileId, question } = await createQuestion());
    await saveAppointment(database, { ...APPOINTMENT, profileId });
  });

  test('writing an open question again attaches it', async () => {
    await insertQuestion(database, { ...question, appointmentId: 'visit' });

    expect(await listQuestions(database, profileId)).toMatchObject([{ appointmentId: 'visit' }]);
  });

  test('keeps a question when its appointment is deleted', async () => {
    await attachQuestion(database, question.id, 'visit');

    await deleteAppointment(database, 'visit');

    expect(await listQuestions(database, profileId)).toMatchObject([{ appointmentId: null }]);
  });

  test('detaches a question when its appointment moves to another profile', async () => {
    await attachQuestion(database, question.id, 'visit');
    const otherProfileId = await insertProfile(database, { displayName: 'Ben' });

    await saveAppointment(database, { ...APPOINTMENT, profileId: otherProfileId });

    expect(await listQuestions(database, profileId)).toMatchObject([{ appointmentId: null }]);
  });
});
