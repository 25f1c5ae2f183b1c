import { randomUUID } from 'expo-crypto';

import type { SqlExecutor } from '@/lib/database';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 2_000;

export interface Question {
  id: string;
  profileId: string;
  reportId: string | null;
  appointmentId: string | null;
  text: string;
  answer: string;
  isAsked: boolean;
}

export type NewQuestion = Pick<Question, 'profileId' | 'reportId' | 'appointmentId' | 'text'>;

async function selectQuestions(
  executor: SqlExecutor,
  column: 'id' | 'profile_id',
  value: string,
): Promise<Question[]> {
  const rows = await executor.getAll<Omit<Question, 'isAsked'> & { isAsked: number }>(
    `SELECT id, profile_id AS profileId, report_id AS reportId, appointment_id AS appointmentId,
            text, answer, is_asked AS isAsked
     FROM questions WHERE ${column} = ? ORDER BY created_at, rowid`,
    [value],
  );
  return rows.map((row) => ({ ...row, isAsked: row.isAsked === 1 }));
}

/** Returns the profile's questions, oldest first. */
export function listQuestions(executor: SqlExecutor, profileId: string): Promise<Question[]> {
  return selectQuestions(executor, 'profile_id', profileId);
}

export async function findQuestion(
  executor: SqlExecutor,
  questionId: string,
): Promise<Question | null> {
  const [question] = await selectQuestions(executor, 'id', questionId);
  return question ?? null;
}

/** Where the profile has the same question open, attaches that one in place of adding a copy. */
export async function insertQuestion(
  executor: SqlExecutor,
  { profileId, reportId, appointmentId, text }: NewQuestion,
): Promise<void> {
  const duplicateCount = await executor.run(
    `UPDATE questions SET appointment_id = coalesce(?, appointment_id)
     WHERE profile_id = ? AND text = ? AND NOT is_asked`,
    [appointmentId, profileId, text],
  );
  if (duplicateCount > 0) return;
  await executor.run(
    `INSERT INTO questions (id, profile_id, report_id, appointment_id, text, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [randomUUID(), profileId, reportId, appointmentId, text, new Date().toISOString()],
  );
}

/** A question that receives its first answer counts as asked. */
export async function updateQuestion(
  executor: SqlExecutor,
  questionId: string,
  { text, answer }: Pick<Question, 'text' | 'answer'>,
): Promise<void> {
  await executor.run(
    `UPDATE questions SET text = ?1, answer = ?2, is_asked = is_asked OR (answer = '' AND ?2 <> '')
     WHERE id = ?3`,
    [text, answer, questionId],
  );
}

export async function setQuestionAsked(
  executor: SqlExecutor,
  questionId: string,
  isAsked: boolean,
): Promise<void> {
  await executor.run('UPDATE questions SET is_asked = ? WHERE id = ?', [
    Number(isAsked),
    questionId,
  ]);
}

/** An `appointmentId` of `null` detaches the question. */
export async function attachQuestion(
  executor: SqlExecutor,
  questionId: string,
  appointmentId: string | null,
): Promise<void> {
  await executor.run('UPDATE questions SET appointment_id = ? WHERE id = ?', [
    appointmentId,
    questionId,
  ]);
}

export async function deleteQuestion(executor: SqlExecutor, questionId: string): Promise<void> {
  await executor.run('DELETE FROM questions WHERE id = ?', [questionId]);
}
