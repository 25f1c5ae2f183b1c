import type { Mail } from '../../common/mailer.js';
import type { LanguageCode } from '../../pipeline/languages.js';
import { MAIL_TEXTS } from './mail-texts.js';

/** The code has a line of its own, so that right-to-left text cannot reorder it. */
export function createCodeMail(to: string, language: LanguageCode, code: string): Mail {
  const { codeSubject, codeIntroduction, codeNotice } = MAIL_TEXTS[language];
  return { to, subject: codeSubject, text: `${codeIntroduction}\n\n${code}\n\n${codeNotice}\n` };
}

export function createSignInMail(to: string, language: LanguageCode): Mail {
  const { signInSubject, signInNotice } = MAIL_TEXTS[language];
  return { to, subject: signInSubject, text: `${signInNotice}\n` };
}
