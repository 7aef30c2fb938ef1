import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import type { JobPosting } from '@/domain/types/job';
import { announce } from '@/lib/device/announce';
import { linkSharing } from '@/lib/device/share-link';
import { useChangeJob } from '@/lib/features/jobs/postings';
import { jobPageUrl, openJobPage, openPoster } from '@/lib/features/jobs/sharing';

function Ways({ job: { id, title } }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('myJobs');
  const { share, copy } = linkSharing;
  const url = jobPageUrl(id);
  const sharing = useMutation({ mutationFn: async () => share?.(title, url) });
  const copying = useMutation({
    mutationFn: async () => copy?.(url),
    onSuccess: () => announce(t('share.copied')),
  });

  return (
    <>
      <Text color="muted">{t('share.text')}</Text>
      <Text selectable variant="small" className="rounded-xl bg-fill p-3">
        {url}
      </Text>
      <SettingsCard>
        {share && (
          <SettingsRow icon="share-social-outline" label={t('share.send')} onPress={() => sharing.mutate()} />
        )}
        {copy && (
          <SettingsRow
            icon={copying.isSuccess ? 'checkmark' : 'link-outline'}
            label={t(copying.isSuccess ? 'share.copied' : 'share.copy')}
            onPress={() => copying.mutate()}
          />
        )}
        <SettingsRow
          icon="qr-code-outline"
          label={t('share.poster')}
          hint={t('share.posterHint')}
          onPress={() => openPoster(id)}
        />
        <SettingsRow icon="globe-outline" label={t('share.view')} onPress={() => openJobPage(id)} />
      </SettingsCard>
      <ErrorNotice error={sharing.error ?? copying.error} />
    </>
  );
}

function NotPublic({ job: { id } }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('myJobs');
  const { mutate, isPending, error } = useChangeJob();
  return (
    <>
      <Text color="muted">{t('share.notPublic')}</Text>
      <ErrorNotice error={error} />
      <Button
        icon="globe-outline"
        label={t('share.makePublic')}
        busy={isPending}
        onPress={() => mutate({ id, body: { isPublic: true } })}
      />
    </>
  );
}

export function ShareSheet({
  job,
  visible,
  onClose,
}: {
  job: JobPosting;
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet visible={visible} title={job.title} onClose={onClose}>
      {job.isPublic ? <Ways job={job} /> : <NotPublic job={job} />}
    </Sheet>
  );
}
