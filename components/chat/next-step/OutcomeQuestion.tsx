import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EndMatchDialog, HireDialog } from '@/components/chat/menu/MatchDialogs';
import { Button } from '@/components/shared/controls/Button';
import type { Conversation } from '@/domain/types/chat';
import { showFailure } from '@/lib/device/toast';
import { useRecordOutcome } from '@/lib/features/chat/conversations';
import { StepBar } from './StepBar';

export function OutcomeQuestion({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation('interview');
  const outcome = useRecordOutcome(conversation.id);
  const [asking, setAsking] = useState<'hire' | 'end'>();
  const dialog = { conversation, onClose: () => setAsking(undefined) };
  const quiet = { compact: true, className: 'grow', variant: 'tinted', tone: 'neutral' } as const;

  return (
    <StepBar icon="chatbubbles-outline" tone="action" title={t('outcome.question')}>
      <Button {...quiet} label={t('outcome.noFit')} onPress={() => setAsking('end')} />
      <Button
        {...quiet}
        label={t('outcome.undecided')}
        busy={outcome.isPending}
        onPress={() => outcome.mutate('undecided', { onError: showFailure })}
      />
      <Button compact className="grow" label={t('hire.action')} onPress={() => setAsking('hire')} />
      <HireDialog visible={asking === 'hire'} {...dialog} />
      <EndMatchDialog visible={asking === 'end'} {...dialog} />
    </StepBar>
  );
}
