import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { getLoopbackPort } from './getLoopbackPort.js';

const MAX_STORED_MESSAGE_COUNT = 500;

export interface ReceivedMessage {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code, when the message holds one. */
  code: string | null;
  receivedAt: string;
}

export interface MailServer {
  url: string;
  /** Newest first. */
  listMessages(): ReceivedMessage[];
}

async function parseMessage(source: Buffer): Promise<ReceivedMessage> {
  const { to, subject = '', text = '' } = await PostalMime.parse(source);
  return {
    to: to?.[0]?.address ?? '',
    subject,
    text,
    code: /\b\d{6}\b/.exec(text)?.[0] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and relays none. */
export async function startMailServer(
  onMessage: (message: ReceivedMessage) => void,
): Promise<MailServer> {
  let messages: ReceivedMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, acknowledge) {
      buffer(stream)
        .then(parseMessage)
        .then((message) => {
          messages = [message, ...messages].slice(0, MAX_STORED_MESSAGE_COUNT);
          onMessage(message);
          acknowledge();
        }, acknowledge);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${getLoopbackPort(smtpServer.server)}`,
    listMessages: () => messages,
  };
}
