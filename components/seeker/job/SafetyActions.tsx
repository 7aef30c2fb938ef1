import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockDialog } from '@/components/safety/BlockDialog';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import type { JobCard } from '@/domain/types/job';

export function SafetyActions({ job, onBlocked }: { job: JobCard; onBlocked?: () => void }): ReactElement {
  const { t } = useTranslation('jobDetail');
  const [open, setOpen] = useState<'report' | 'block'>();
  const shared = { subject: { jobId: job.id }, onClose: () => setOpen(undefined) };

  return (
    <>
      <ButtonRow>
        <Button
          compact
          variant="tinted"
          tone="neutral"
          icon="flag-outline"
          label={t('employer.report')}
          onPress={() => setOpen('report')}
        />
        <Button
          compact
          variant="tinted"
          tone="neutral"
          icon="ban-outline"
          label={t('employer.block')}
          onPress={() => setOpen('block')}
        />
      </ButtonRow>
      <ReportSheet {...shared} visible={open === 'report'} name={job.title} />
      <BlockDialog {...shared} visible={open === 'block'} name={job.companyName} onBlocked={onBlocked} />
    </>
  );
}
