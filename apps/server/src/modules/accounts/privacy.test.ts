import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { SAMPLE_REPORT_LINES } from '../../../dev/sample-report.js';
import { createHousehold, INTAKE_EVENT, PAYLOADS } from '../../../test/household-factories.js';
import { buildPdf } from '../../../test/pdf-builder.js';
import { getOutcome, startTestServer, type TestServer } from '../../../test/test-server.js';
import { accountEndpoints } from './accounts.schema.js';

const MARKER = 'Zwetschgenkern';
const EMAIL = 'ben@example.org';

/** Every row of every table as text, with `bytea` readable. */
async function dumpDatabase({ dependencies }: TestServer) {
  const client = await dependencies.pool.connect();
  try {
    await client.query("SET bytea_output = 'escape'");
    const { rows: tables } = await client.query(
      `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
       WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
    );
    const selects = tables.map(({ name }) => `SELECT entry::text AS line FROM ${name} AS entry`);
    const { rows } = await client.query(selects.join(' UNION ALL '));
    return rows.map(({ line }) => line).join('\n');
  } finally {
    client.release();
  }
}

/** Returns a household member who has used every feature with a report that contains `MARKER`. */
async function createActiveMember() {
  const server = await startTestServer();
  const household = await createHousehold(server);
  const account = await server.createAccount({ credits: 2 });
  const member = await household.addMember(
    { permissions: ['meds', 'reports'], canEdit: true },
    account,
  );

  const file = Buffer.concat([
    buildPdf([[...SAMPLE_REPORT_LINES, MARKER]]),
    Buffer.from(`%${MARKER}`),
  ]);
  const { id, result } = await member.createDoneTranslation([file]);
  const draftId = await member.createDraft([file]);
  const { body } = await member.api.post(`/translations/${id}/import-code`).expect(200);
  await member.api.get(`/import/${body.importCode}`).expect(200);
  const itemId = await member.shareItem('reports', { payload: { ...PAYLOADS.reports, result } });
  await member.putEvent(await household.admin.shareItem('meds'), INTAKE_EVENT).expect(204);
  await member.api.post('/auth/email/start').send({ email: EMAIL }).expect(204);
  const code = server.sentMails[0]!.text.match(/\d{6}/)![0];
  await member.api.post('/auth/email/verify').send({ email: EMAIL, code }).expect(200);

  return { server, household, member, result, recordIds: [id, draftId, itemId] };
}

describe('data at rest', () => {
  test('keeps a word of the report out of the database, the stored files and the log', async () => {
    const { server, member, result } = await createActiveMember();
    await member.api.post('/translations').type('json').send(`{"id": ${MARKER}`).expect(400);

    const fileNames = await server.listStoredFiles();
    const files = await Promise.all(
      fileNames.map((name) => readFile(join(server.storageDirectory, name), 'latin1')),
    );

    expect(JSON.stringify(result)).toContain(MARKER);
    expect(files).toHaveLength(2);
    expect([await dumpDatabase(server), ...files, ...server.logLines].join()).not.toContain(MARKER);
  });

  test('keeps tokens and IP addresses out of the database and the log', async () => {
    const { server, member } = await createActiveMember();

    const text = [await dumpDatabase(server), ...server.logLines].join();

    const secrets = [member.token, member.refreshToken, '127.0.0.1'];
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });
});

describe('export', () => {
  test("holds the account's own records and matches its schema", async () => {
    const { member, result } = await createActiveMember();

    const { body } = await member.api.get('/account/export');

    expect(accountEndpoints.exportAccount.response.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      account: { linkedEmail: EMAIL, credits: 1 },
      ledgerEntries: [{ type: 'purchase' }, { type: 'purchase' }, { type: 'charge' }],
      translations: [{ status: 'uploading' }, { result }],
      household: { name: 'Family' },
      sharedItems: [{ category: 'reports' }],
    });
  });
});

describe('withdrawal of consent', () => {
  test('erases translations, files and shared items', async () => {
    const { server, household, member } = await createActiveMember();

    await member.api.delete('/account/consent').expect(200);

    expect((await member.api.get('/translations')).body.translations).toEqual([]);
    expect(await server.listStoredFiles()).toEqual([]);
    expect(await household.admin.listItems()).toMatchObject([{ ownerName: 'Anna' }]);
  });

  test('keeps the credits', async () => {
    const { member } = await createActiveMember();

    const { body } = await member.api.delete('/account/consent');

    expect(body).toMatchObject({ credits: 1, consentVersion: null });
  });
});

describe('deletion', () => {
  test('leaves no row or file that refers to the account', async () => {
    const { server, member, recordIds } = await createActiveMember();
    const references = [member.accountId, member.memberId, EMAIL, ',Ben,', ...recordIds];
    const dumpBefore = await dumpDatabase(server);

    await member.api.delete('/account').expect(204);

    const dumpAfter = await dumpDatabase(server);
    expect(references.filter((reference) => dumpBefore.includes(reference))).toEqual(references);
    expect(references.filter((reference) => dumpAfter.includes(reference))).toEqual([]);
    expect(await server.listStoredFiles()).toEqual([]);
  });

  test("keeps a logged dose with the medication's owner, without its author", async () => {
    const { household, member } = await createActiveMember();

    await member.api.delete('/account').expect(204);

    expect(await household.admin.listItems()).toMatchObject([
      { events: [{ ...INTAKE_EVENT, authorName: null }] },
    ]);
  });

  test("dissolves an admin's household", async () => {
    const { household, member } = await createActiveMember();

    await household.admin.api.delete('/account').expect(204);

    expect(getOutcome(await member.api.get('/households'))).toBe('404 not_found');
  });
});
