import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import { useAccount } from '@/lib/features/account/account';
import { usePosting } from '@/lib/features/jobs/postings';
import { ProposalForm } from './ProposalForm';

interface ProposeInterviewProps {
  conversationId: string;
  jobId: string;
  onSend: () => void;
}

export function ProposeInterview({ jobId, ...form }: ProposeInterviewProps): ReactElement {
  const { t } = useTranslation('interview');
  const { company } = useAccount();
  const place = usePosting(jobId).data?.address ?? company?.address ?? '';
  return (
    <ProposalForm {...form} place={place} title={t('propose')}>
      {(show) => <IconButton icon="calendar-outline" tone="action" label={t('propose')} onPress={show} />}
    </ProposalForm>
  );
}
