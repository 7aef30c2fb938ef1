import { useTranslation } from 'react-i18next';
import { findPhoneNumbers, withoutPhoneNumbers } from '@/domain/phone';

/** A text that mends a field's problem, and the label of the button that puts it there. */
export interface Correction {
  label: string;
  text: string;
}

interface PhoneRefusal {
  quotes: string;
  message: string;
  correction: Correction;
}

/** Quotes the phone numbers in a text, if it has any, and offers the text without them. */
export function usePhoneRefusal(text: string): PhoneRefusal | undefined {
  const { t } = useTranslation('problems');
  const numbers = new Set(findPhoneNumbers(text).map(({ written }) => written));
  const count = numbers.size;
  if (count === 0) return undefined;

  const quotes = [...numbers].map((written) => t('phoneNumbers.quote', { written })).join(', ');
  return {
    quotes,
    message: t('phoneNumbers.refused', { count, quotes }),
    correction: { label: t('phoneNumbers.remove', { count }), text: withoutPhoneNumbers(text) },
  };
}
