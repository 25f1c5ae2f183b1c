import type { UseQueryResult } from '@tanstack/react-query';

import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import {
  insertQuestion,
  listQuestions,
  type NewQuestion,
  type Question,
} from './questions.repository';

export function useQuestions(profileId: string): UseQueryResult<Question[]> {
  return useLocalQuery(['questions', profileId], (database) => listQuestions(database, profileId));
}

export function useAddQuestion(): Mutation<void, NewQuestion> {
  return useAppMutation(({ database }, question) =>
    database.runTransaction((transaction) => insertQuestion(transaction, question)),
  );
}
