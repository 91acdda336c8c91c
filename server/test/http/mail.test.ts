import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { getLoopbackPort } from '../../dev/getLoopbackPort.js';
import { createSmtpMailer } from '../../src/adapters/mail.js';

it('delivers a message to the SMTP server at the configured URL', async () => {
  const receivedMessages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      void text(stream).then((message) => {
        receivedMessages.push(message);
        callback();
      });
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(socketServer, 'listening');
  const port = getLoopbackPort(socketServer);

  const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'no-reply@example.org');
  await mailer.send({ to: 'asha@example.org', subject: 'Code', text: '123456' });

  expect(receivedMessages).toEqual([
    expect.stringMatching(/From: no-reply@example\.org.*To: asha@example\.org.*123456/s),
  ]);
});
