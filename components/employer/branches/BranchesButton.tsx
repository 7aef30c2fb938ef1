import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import type { Branch } from '@/domain/types/job';
import { useSession } from '@/lib/core/session';
import { useCompany } from '@/lib/features/company/company';
import { BranchForm } from './BranchForm';

/** Opens the company's branches, which only its owner edits. */
export function BranchesButton(): ReactElement | null {
  const { t } = useTranslation('myJobs');
  const { branches, ownerUserId } = useCompany();
  const [open, setOpen] = useState(false);
  const [edited, setEdited] = useState<Partial<Branch>>();
  if (useSession().userId !== ownerUserId) return null;

  return (
    <>
      <Button
        compact
        variant="link"
        icon="storefront-outline"
        className="-ml-3 self-start"
        label={t(branches.length > 0 ? 'branches.manage' : 'branches.start')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('branches.title')}
        footer={<Button icon="add" label={t('branches.add')} onPress={() => setEdited({})} />}
        onClose={() => setOpen(false)}
      >
        <Text color="muted">{t('branches.why')}</Text>
        {branches.length > 0 && (
          <SettingsCard>
            {branches.map((branch) => (
              <SettingsRow
                key={branch.id}
                icon="storefront-outline"
                label={branch.name}
                hint={branch.address}
                onPress={() => setEdited(branch)}
              />
            ))}
          </SettingsCard>
        )}
        {edited && <BranchForm branch={edited} onClose={() => setEdited(undefined)} />}
      </Sheet>
    </>
  );
}
