import { type Href, router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import type { JobPosting } from '@/domain/types/job';
import { showToast } from '@/lib/device/toast';
import { useDeleteJob } from '@/lib/features/jobs/postings';
import { EndJobDialog } from './EndJobDialog';

function DeleteDialog({ job, onClose }: { job: JobPosting; onClose: () => void }): ReactElement {
  const { t } = useTranslation('myJobs');
  const { mutate, isPending, error } = useDeleteJob(() => showToast('success', t('deleted')));
  return (
    <EndJobDialog
      jobs={[job]}
      ending="delete"
      busy={isPending}
      error={error}
      onConfirm={() => mutate(job.id)}
      onClose={onClose}
    />
  );
}

/** Its children are further actions, for a row that has no room for them. */
export function JobMenu({ job, children }: { job: JobPosting; children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const [shown, setShown] = useState<'menu' | 'deleting'>();

  const leaveTo = (href: Href): void => {
    setShown(undefined);
    router.push(href);
  };

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={`${t('more')}: ${job.title}`}
        onPress={() => setShown('menu')}
      />
      <Sheet visible={shown !== undefined} title={job.title} onClose={() => setShown(undefined)}>
        {children}
        <SettingsCard>
          {!job.takenDown && (
            <>
              <SettingsRow
                icon="create-outline"
                label={t('common:edit')}
                onPress={() => leaveTo(`/employer/job/${job.id}/edit`)}
              />
              <SettingsRow
                icon="copy-outline"
                label={t('duplicate')}
                onPress={() => leaveTo(`/employer/job/new?copyOf=${job.id}`)}
              />
            </>
          )}
          <SettingsRow
            danger
            icon="trash-outline"
            label={t('common:delete')}
            onPress={() => setShown('deleting')}
          />
        </SettingsCard>
        {shown === 'deleting' && <DeleteDialog job={job} onClose={() => setShown(undefined)} />}
      </Sheet>
    </>
  );
}
