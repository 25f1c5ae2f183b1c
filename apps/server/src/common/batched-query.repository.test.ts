import { expect, test, vi } from 'vitest';

import { useTestServer } from '../../test/test-server.js';
import { defineBatchedQuery } from './batched-query.repository.js';

const server = useTestServer({ role: 'api' });

const repeatLabel = defineBatchedQuery(
  'repeatLabel',
  `SELECT call_number, label
   FROM unnest($1::text[], $2::int[]) WITH ORDINALITY AS call (label, row_count, call_number),
     generate_series(1, row_count)`,
);

function runThreeCalls() {
  const { pool } = server.dependencies;
  return Promise.all([
    repeatLabel(pool, 'a', 2),
    repeatLabel(pool, 'b', 0),
    repeatLabel(pool, 'c', 1),
  ]);
}

test('gives each call only its own rows', async () => {
  expect(await runThreeCalls()).toEqual([[{ label: 'a' }, { label: 'a' }], [], [{ label: 'c' }]]);
});

test('sends simultaneous calls as one query', async () => {
  const query = vi.spyOn(server.dependencies.pool, 'query');

  await runThreeCalls();

  expect(query.mock.calls.filter(([config]) => config.name === 'repeatLabel')).toHaveLength(1);
});
