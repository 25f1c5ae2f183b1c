import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from './mailer.js';

const MAIL = { to: 'anna@example.org', subject: 'Your code', text: '123456' };

async function startSmtpServer(password: string) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (credentials, _session, callback) =>
      callback(credentials.password === 'secret' ? null : new Error('Wrong password'), { user: 1 }),
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  const { port } = smtpServer.server.address() as AddressInfo;
  const smtpUrl = `smtp://user:${password}@127.0.0.1:${port}`;
  return { messages, mailer: createSmtpMailer(smtpUrl, 'klarblatt@example.org') };
}

test('delivers a mail over SMTP', async () => {
  const { mailer, messages } = await startSmtpServer('secret');

  await mailer.sendMail(MAIL);

  expect(messages[0]?.split('\r\n')).toEqual(
    expect.arrayContaining(['From: klarblatt@example.org', 'To: anna@example.org', '123456']),
  );
});

test('rejects when the server refuses the login', async () => {
  const { mailer } = await startSmtpServer('wrong');

  await expect(mailer.sendMail(MAIL)).rejects.toThrow('Wrong password');
});
