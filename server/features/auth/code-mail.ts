import { SIGN_IN_CODE } from '@/domain/limits';
import type { Locale } from '@/domain/vocabulary';
import { i18n } from '@/server/i18n';
import type { Letter } from '@/server/mail/layout';

export function codeLetter(code: string, locale: Locale): Letter {
  const t = i18n.getFixedT(locale, 'mail', 'code');
  const validity = t('validity', { minutes: SIGN_IN_CODE.validMinutes });
  return { locale, subject: t('subject', { code }), blocks: [t('intro'), { code }, validity, t('notYou')] };
}
