import { expect, test, vi } from 'vitest';

import { startTestServer } from '../test/test-server.js';
import { warmUpServer } from './warm-up.js';

test('warms up without calling the model', async () => {
  const translate = vi.fn();
  const server = await startTestServer({ translator: { type: 'model', translate } });

  await warmUpServer(server.dependencies, 'worker');

  expect(translate).not.toHaveBeenCalled();
});
