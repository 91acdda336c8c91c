import type { Clock } from '../../src/adapters/clock.js';
import type { Mailer, MailMessage } from '../../src/adapters/mail.js';

/** 12:00 on 20 July 2024 in India. */
export const TEST_START_TIME = '2024-07-20T06:30:00.000Z';

export interface FakeClock extends Clock {
  set(timestamp: string): void;
  advance(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let epochMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(epochMs),
    set: (timestamp) => void (epochMs = Date.parse(timestamp)),
    advance: (durationMs) => void (epochMs += durationMs),
  };
}

export interface FakeMailer extends Mailer {
  messages: MailMessage[];
  getLatestCode(email: string): string;
}

export function createFakeMailer(): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    send: (message) => Promise.resolve(void messages.push(message)),
    getLatestCode(email) {
      const code = messages.findLast((message) => message.to === email)?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
  };
}
