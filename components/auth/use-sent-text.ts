import { useTranslation } from 'react-i18next';
import { SIGN_IN_CODE } from '@/domain/limits';
import type { SentCode } from '@/stores/pending-sign-in';

export function useSentText(): (sent: SentCode) => string {
  const { t } = useTranslation('signIn');
  return ({ email, delayed }) =>
    delayed ? t('codeIsLate', { email }) : t('codeSentTo', { email, minutes: SIGN_IN_CODE.validMinutes });
}
