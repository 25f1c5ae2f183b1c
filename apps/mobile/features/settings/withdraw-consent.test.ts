import { createApiError, createTestDependencies } from '@/test/dependencies';
import { insertSampleHousehold } from '@/test/sample-records';

import { withdrawConsent } from './withdraw-consent';

async function createDependencies(respond) {
  const dependencies = await createTestDependencies({
    routes: { 'delete /account/consent': respond },
  });
  await insertSampleHousehold(dependencies.database);
  return dependencies;
}

async function readState({ database }) {
  const [state] = await database.getAll(
    `SELECT (SELECT json FROM stored_values WHERE key = 'consent-version') AS consentJson,
            (SELECT count(*) FROM shared_records) AS sharedCount,
            (SELECT count(*) FROM reports) AS reportCount`,
  );
  return state;
}

test("clears the consent and the shares, and keeps the phone's reports", async () => {
  const dependencies = await createDependencies(() => ({ consentVersion: null }));

  await withdrawConsent(dependencies);

  expect(await readState(dependencies)).toEqual({
    consentJson: 'null',
    sharedCount: 0,
    reportCount: 1,
  });
});

test('changes nothing when the server fails', async () => {
  const dependencies = await createDependencies(() =>
    Promise.reject(createApiError(500, 'internal_error')),
  );

  await expect(withdrawConsent(dependencies)).rejects.toMatchObject({ code: 'internal_error' });

  expect(await readState(dependencies)).toEqual({
    consentJson: '1',
    sharedCount: 1,
    reportCount: 1,
  });
});
