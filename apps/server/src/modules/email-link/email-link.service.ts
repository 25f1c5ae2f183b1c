import { randomInt } from 'node:crypto';

import type { Database } from '../../common/database.js';
import { ApiError } from '../../common/errors.js';
import type { Caller } from '../../common/http/route.js';
import { consumeRateLimit, releaseRateLimit } from '../../common/rate-limit.js';
import { normalizeCode } from '../../common/share-code.js';
import type { Dependencies } from '../../dependencies.js';
import type { LanguageCode } from '../../pipeline/languages.js';
import * as accountsRepository from '../accounts/accounts.repository.js';
import type { AccountRow } from '../accounts/accounts.repository.js';
import type { Account } from '../accounts/accounts.schema.js';
import { getAccount, runWithAccountLock } from '../accounts/accounts.service.js';
import * as authRepository from '../auth/auth.repository.js';
import * as householdsRepository from '../households/households.repository.js';
import { createAlreadyInHouseholdError } from '../households/membership.service.js';
import * as emailLinkRepository from './email-link.repository.js';
import type { EmailStartRequest, EmailVerifyRequest } from './email-link.schema.js';
import { createCodeMail, createSignInMail } from './mails.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;

/** Never looks the address up, so the answer cannot reveal whether an account has it. */
export async function startEmailLink(
  dependencies: Dependencies,
  { accountId, sessionId, ipAddress }: Caller,
  { email, language = 'en' }: EmailStartRequest,
): Promise<void> {
  await consumeRateLimit(dependencies, 'mailIntervalPerEmail', email);
  await consumeRateLimit(dependencies, 'mailsPerAccount', accountId);
  await consumeRateLimit(dependencies, 'mailsPerIpAddress', ipAddress);
  await consumeRateLimit(dependencies, 'mailsPerEmail', email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = hashCode(dependencies, sessionId, code);
  const challenge = { sessionId, email, language, codeHash };
  await emailLinkRepository.saveChallenge(dependencies.pool, challenge, CODE_LIFETIME_MINUTES);
  try {
    await dependencies.mailer.sendMail(createCodeMail(email, language, code));
  } catch (cause) {
    await releaseRateLimit(dependencies, 'mailIntervalPerEmail', email);
    await releaseRateLimit(dependencies, 'mailsPerEmail', email);
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message', { cause });
  }
}

/** The code stays valid after `account_switch_required`, so that the app can ask and repeat. */
export async function verifyEmailLink(
  dependencies: Dependencies,
  caller: Caller,
  request: EmailVerifyRequest,
): Promise<Account> {
  const { accountId, sessionId } = caller;
  const { email, confirmSwitch } = request;

  const currentAccount = await getAccount(dependencies, accountId);
  const hasChallenge = await emailLinkRepository.hasChallenge(dependencies.pool, sessionId, email);
  // The repeat of a request that succeeded.
  if (!hasChallenge && currentAccount.linkedEmail === email) return currentAccount;
  if (!hasChallenge) throw createInvalidCodeError();
  const language = await checkCode(dependencies, sessionId, request);

  const ownerId = await runWithAccountLock(
    dependencies,
    accountId,
    async (transaction, account) => {
      await emailLinkRepository.deleteChallenge(transaction, sessionId);
      const owner = await accountsRepository.lockAccountByEmail(transaction, email);
      if (owner === null || owner.id === accountId) {
        await accountsRepository.updateLinkedEmail(transaction, accountId, email);
        return accountId;
      }
      if (!confirmSwitch) {
        throw new ApiError('account_switch_required', 'email belongs to another account');
      }
      await authRepository.moveSession(transaction, sessionId, owner.id);
      if (account.linkedEmail === null) await mergeAccounts(transaction, account, owner);
      return owner.id;
    },
  );

  if (ownerId !== accountId) await notifyOfSignIn(dependencies, email, language);
  return getAccount(dependencies, ownerId);
}

/** Returns the language that the code was sent in. */
async function checkCode(
  dependencies: Dependencies,
  sessionId: string,
  { email, code }: EmailVerifyRequest,
): Promise<LanguageCode> {
  // A new code does not reset this count.
  await consumeRateLimit(dependencies, 'codeAttemptsPerEmail', email);
  const codeHash = hashCode(dependencies, sessionId, normalizeCode(code));
  const language = await emailLinkRepository.checkChallenge(
    dependencies.pool,
    { sessionId, email, codeHash },
    MAX_FAILURES_PER_CODE,
  );
  if (language === null) throw createInvalidCodeError();
  return language;
}

async function mergeAccounts(
  transaction: Database,
  source: AccountRow,
  target: AccountRow,
): Promise<void> {
  const sourceMembership = await householdsRepository.findMembership(transaction, source.id);
  const targetMembership = await householdsRepository.findMembership(transaction, target.id);
  if (sourceMembership && targetMembership) throw createAlreadyInHouseholdError();
  await accountsRepository.moveAccountRecords(transaction, source.id, target.id);
  await accountsRepository.deleteAccount(transaction, source.id);
}

/** The sign-in is already committed, so a mail failure is logged and not returned. */
async function notifyOfSignIn(
  { mailer, logger }: Dependencies,
  email: string,
  language: LanguageCode,
): Promise<void> {
  try {
    await mailer.sendMail(createSignInMail(email, language));
  } catch (err) {
    logger.error({ err }, 'Sign-in notification failed');
  }
}

function hashCode({ encryption }: Dependencies, sessionId: string, code: string): Buffer {
  return encryption.computeHmac(`${sessionId}:${code}`);
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_email_code', 'code is wrong, expired or used');
}
