import { useTranslation } from 'react-i18next';
import type { Applicant } from '@/domain/types/application';
import { hasCode } from '@/lib/api/api-error';
import { showToast } from '@/lib/device/toast';
import { useAccept } from '@/lib/features/applications/applicants';
import { errorText } from '@/lib/translations/error-text';

interface Accepting {
  busy: boolean;
  accept: (applicant: Applicant) => void;
}

export function useAccepting(onAccepted: (applicant: Applicant) => void): Accepting {
  const { t } = useTranslation('applicants');
  const { mutateAsync, isPending: busy } = useAccept();

  // Awaited, since a card has left the list by the time of the answer, and callbacks of `mutate` with it.
  const accept = (applicant: Applicant): void => {
    if (busy) return;
    mutateAsync(applicant.id).then(
      (application) => onAccepted({ ...applicant, ...application }),
      (error: unknown) =>
        showToast(
          'error',
          hasCode(error, 'already_decided') ? t('tooLate', { name: applicant.firstName }) : errorText(error),
        ),
    );
  };
  return { busy, accept };
}
