import type * as yup from 'yup';
import { containsPhoneNumber } from '@/domain/phone';
import { problem } from './problems';

/** Text that others read without a match, so it must not offer a way around the chat. */
export function published(schema: yup.StringSchema<string>): yup.StringSchema<string> {
  return schema.test({
    name: 'no-phone-number',
    message: problem('phone_number'),
    skipAbsent: true,
    // The search is costly, and a text that breaks its other rules is refused anyway.
    test: (value) => !schema.isValidSync(value) || !containsPhoneNumber(value),
  });
}
