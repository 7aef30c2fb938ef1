import { isFuture } from 'date-fns/isFuture';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/shared/content/Fact';
import { useSession } from '@/lib/core/session';
import { useFormat } from '@/lib/translations/format';

export function useInterviewWords(): (time: string) => string {
  const { t } = useTranslation('interview');
  const { role } = useSession();
  const format = useFormat();
  const over = role === 'employer' ? 'outcome.question' : 'was';
  return (time) => t(isFuture(time) ? 'at' : over, { slot: format.slot(time) });
}

/** The agreed time on a card or in a row. Once it is over, it asks the employer how it went. */
export function InterviewFact({ time }: { time: string }): ReactElement {
  const text = useInterviewWords()(time);
  return <Fact icon="calendar" color={isFuture(time) ? 'success' : 'action-ink'} text={text} />;
}
