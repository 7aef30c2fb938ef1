import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockDialog } from '@/components/safety/BlockDialog';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import type { Applicant } from '@/domain/types/application';

interface ApplicantMenuProps {
  applicant: Applicant;
  onClose: () => void;
}

export function ApplicantMenu({
  applicant: { seekerId, firstName },
  onClose,
}: ApplicantMenuProps): ReactElement {
  const { t } = useTranslation('applicants');
  const [asking, setAsking] = useState<'report' | 'block'>();
  const about = { subject: { targetUserId: seekerId }, name: firstName, onClose };
  return (
    <Sheet visible title={firstName} onClose={onClose}>
      <SettingsCard>
        <SettingsRow icon="flag-outline" label={t('report')} onPress={() => setAsking('report')} />
        <SettingsRow icon="ban-outline" label={t('block')} onPress={() => setAsking('block')} />
      </SettingsCard>
      <ReportSheet visible={asking === 'report'} {...about} />
      <BlockDialog visible={asking === 'block'} {...about} />
    </Sheet>
  );
}
