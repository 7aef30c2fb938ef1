import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { IconButton } from '@/components/shared/controls/IconButton';
import type { JobPosting } from '@/domain/types/job';
import { openPoster } from '@/lib/features/jobs/sharing';
import { cardAction } from './card-action';
import { ShareSheet } from './ShareSheet';

/** For an open job. Without a public page, both first offer to switch that on. */
export function ShareButtons({ job, prominent }: { job: JobPosting; prominent?: boolean }): ReactElement {
  const { t } = useTranslation('myJobs');
  const [sharing, setSharing] = useState(false);
  const share = {
    icon: 'share-social-outline',
    label: t('share.action'),
    onPress: () => setSharing(true),
  } as const;
  const poster = {
    icon: 'qr-code-outline',
    label: t('share.poster'),
    onPress: job.isPublic ? () => openPoster(job.id) : share.onPress,
  } as const;

  return (
    <>
      {prominent ? (
        <ButtonRow>
          <Button {...share} />
          <Button variant="secondary" {...poster} />
        </ButtonRow>
      ) : (
        <>
          <Button {...share} {...cardAction(share.label, job.title)} variant="link" />
          <IconButton {...poster} label={`${poster.label}: ${job.title}`} />
        </>
      )}
      <ShareSheet job={job} visible={sharing} onClose={() => setSharing(false)} />
    </>
  );
}
