import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import { getTranslator } from '../../i18n/translator.js';
import { MINUTE_MS } from '../../lib/dates.js';
import { getErrorCode } from '../../lib/errorCodes.js';
import { limits } from '../../limits.js';
import { findOrCreateUser } from '../users/queries.js';
import { consumeCode, recordAttempt, replaceCode } from './queries.js';
import type { CodeRequestInput, VerificationInput } from './schemas.js';
import { createSession } from './sessions.js';

const { signInCodeLength, signInCodeLifetimeMinutes, signInCodeAttempts } = limits;

/** A fast hash of six digits could be reversed well within the code's lifetime. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);
}

/** Never reads `users`, so neither the answer nor its timing shows whether the account exists. */
export async function sendSignInCode(
  { database, clock, mailer, logger }: Dependencies,
  { email, language }: CodeRequestInput,
): Promise<void> {
  const code = String(randomInt(10 ** signInCodeLength)).padStart(signInCodeLength, '0');
  const salt = randomBytes(16);
  const expiresAt = new Date(clock.now().getTime() + signInCodeLifetimeMinutes * MINUTE_MS);
  await replaceCode(database, email, { salt, hash: await hashCode(code, salt), expiresAt });

  const t = getTranslator(language);
  try {
    await mailer.send({
      to: email,
      subject: t('signInEmail.subject'),
      text: t('signInEmail.body', { code, minutes: signInCodeLifetimeMinutes }),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient.
    logger.error({ errorCode: getErrorCode(error) }, 'Sending the sign-in email failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

export async function verifySignInCode(
  { database, clock }: Dependencies,
  { email, code, language }: VerificationInput,
) {
  const storedCode = await recordAttempt(database, email);
  if (!storedCode || storedCode.expiresAt <= clock.now()) {
    throw new ApiError('expired_code', 'email has no unexpired code; request a new one');
  }
  if (storedCode.attemptCount > signInCodeAttempts) {
    throw new ApiError('too_many_attempts', `code is void after ${signInCodeAttempts} attempts`);
  }

  const hash = await hashCode(code, storedCode.salt);
  return withTransaction(database, async (transaction) => {
    if (!(await consumeCode(transaction, email, hash))) {
      throw new ApiError('invalid_code', 'code does not match the latest code sent to email');
    }
    const user = await findOrCreateUser(transaction, email, language);
    return { token: await createSession(transaction, user.id, clock.now()), user };
  });
}
