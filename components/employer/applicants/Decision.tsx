import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import type { Applicant } from '@/domain/types/application';
import { hasCode } from '@/lib/api/api-error';
import { showToast } from '@/lib/device/toast';
import { useAccept } from '@/lib/features/applications/applicants';
import { errorText } from '@/lib/translations/error-text';
import { applicantChatPath } from './chat-path';
import type { Declining } from './DeclineSheet';

export interface DecisionProps {
  applicant: Applicant;
  onDecline: (declining: Declining) => void;
}

export function Decision({ applicant: { id, firstName: name }, onDecline }: DecisionProps): ReactElement {
  const { t } = useTranslation('applicants');
  const accepting = useAccept();

  // Awaited, since the card has left the list by the time of the answer, and callbacks of `mutate` with it.
  const accept = async (): Promise<void> => {
    try {
      const { conversationId } = await accepting.mutateAsync(id);
      if (conversationId) router.push(applicantChatPath(conversationId));
    } catch (error) {
      showToast('error', hasCode(error, 'already_decided') ? t('tooLate', { name }) : errorText(error));
    }
  };

  return (
    <ButtonRow>
      <Button
        compact
        variant="tinted"
        tone="neutral"
        icon="close"
        label={t('decline')}
        aria-label={t('declineNamed', { name })}
        disabled={accepting.isPending}
        onPress={() => onDecline({ ids: [id], name })}
      />
      <Button
        compact
        icon="checkmark"
        label={t('accept')}
        aria-label={t('acceptNamed', { name })}
        busy={accepting.isPending}
        onPress={() => void accept()}
      />
    </ButtonRow>
  );
}
