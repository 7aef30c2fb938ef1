import { SIGN_IN_CODE } from '@/domain/limits';
import type { Locale } from '@/domain/vocabulary';
import type { Letter } from '@/server/mail/layout';

const TEXTS = {
  de: {
    subject: 'ist dein Code für Kannwas',
    intro: 'Mit diesem Code meldest du dich an:',
    validity: `Er gilt ${SIGN_IN_CODE.validMinutes} Minuten. Gib ihn niemandem weiter.`,
    notYou: 'Du hast keinen Code angefordert? Dann musst du nichts tun.',
  },
  en: {
    subject: 'is your Kannwas code',
    intro: 'Sign in with this code:',
    validity: `It is valid for ${SIGN_IN_CODE.validMinutes} minutes. Do not share it with anyone.`,
    notYou: 'You did not ask for a code? Then there is nothing to do.',
  },
};

export function codeLetter(code: string, locale: Locale): Letter {
  const { subject, intro, validity, notYou } = TEXTS[locale];
  return { locale, subject: `${code} ${subject}`, blocks: [intro, { code }, validity, notYou] };
}
