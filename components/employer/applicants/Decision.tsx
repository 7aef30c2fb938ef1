import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import type { Applicant } from '@/domain/types/application';
import type { Declining } from './DeclineSheet';
import { useAccepting } from './use-accepting';

export interface DecisionProps {
  applicant: Applicant;
  onAccepted: (accepted: Applicant) => void;
  onDecline: (declining: Declining) => void;
}

export function Decision({ applicant, onAccepted, onDecline }: DecisionProps): ReactElement {
  const { t } = useTranslation('applicants');
  const { busy, accept } = useAccepting(onAccepted);
  const { id, firstName: name } = applicant;

  return (
    <ButtonRow>
      <Button
        compact
        variant="tinted"
        tone="neutral"
        icon="close"
        label={t('decline')}
        aria-label={t('declineNamed', { name })}
        disabled={busy}
        onPress={() => onDecline({ ids: [id], name })}
      />
      <Button
        compact
        icon="checkmark"
        label={t('accept')}
        aria-label={t('acceptNamed', { name })}
        busy={busy}
        onPress={() => accept(applicant)}
      />
    </ButtonRow>
  );
}
