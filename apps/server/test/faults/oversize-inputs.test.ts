import { expect, test } from 'vitest';

import { OVERSIZE_INPUTS, sendOversizeInput } from '../oversize-inputs.js';
import { useTestServer } from '../test-server.js';

const server = useTestServer();

test.each(OVERSIZE_INPUTS)(
  'answers $errorCode to: $name, and serves another account meanwhile',
  async ({ createContent, errorCode }) => {
    const sender = await server.createAccount();
    const otherAccount = await server.createAccount({ credits: 1 });
    const content = await createContent();

    const [receivedErrorCode, translation] = await Promise.all([
      sendOversizeInput(server.url, sender.token, content),
      otherAccount.createDoneTranslation(),
    ]);

    expect(receivedErrorCode).toBe(errorCode);
    expect(translation.status).toBe('done');
  },
);
