import { buildPdf } from '../pdf-builder.js';
import { startScriptedModelServer, type ScriptedResponse } from '../scripted-model-server.js';
import { startServerProcess } from '../server-process.js';
import type { TestServer } from '../test-server.js';

const SEGMENT_REPLY = { heading: 'Diagnoses', body: 'The letter names a condition.', terms: [] };
const OVERVIEW_REPLY = {
  title: 'Letter about the heart',
  summary: 'This letter is about your heart. It says that the heart has been beating unevenly.',
  questions: ['What does this mean for my everyday life?'],
};

const DIAGNOSES = { answered: 'Vorhofflimmern', hanging: 'Pneumonie', unavailable: 'Gastritis' };

export type ModelBehavior = keyof typeof DIAGNOSES;

/** The report's diagnosis selects how the model of `startFaultyModel` treats it. */
export function createReport(behavior: ModelBehavior) {
  return buildPdf([['Diagnosen:', DIAGNOSES[behavior]]]);
}

export async function startFaultyModel() {
  const model = await startScriptedModelServer(({ schemaName, userPrompt }): ScriptedResponse => {
    if (userPrompt.includes(DIAGNOSES.hanging)) return 'no_response';
    if (userPrompt.includes(DIAGNOSES.unavailable)) return { httpStatus: 503 };
    return { content: schemaName === 'overview' ? OVERVIEW_REPLY : SEGMENT_REPLY };
  });
  return {
    ...model,
    countHangingCalls: () =>
      model.calls.filter(({ userPrompt }) => userPrompt.includes(DIAGNOSES.hanging)).length,
  };
}

/** Starts the release entry point as a worker on the database and storage of `server`. */
export function startWorkerProcess(server: TestServer, modelUrl: string, concurrency: number) {
  return startServerProcess('src/main.ts', server, {
    SERVER_ROLE: 'worker',
    WORKER_CONCURRENCY: String(concurrency),
    DATABASE_POOL_SIZE: '5',
    TRANSLATOR_TYPE: 'model',
    TRANSLATOR_URL: modelUrl,
    TRANSLATOR_MODEL: 'scripted',
    TRANSLATOR_API_KEY: '',
  });
}
