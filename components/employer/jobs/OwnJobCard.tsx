import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobFacts } from '@/components/jobs/JobFacts';
import { useHoursText } from '@/components/jobs/use-hours-text';
import { Card } from '@/components/shared/content/Card';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Touchable } from '@/components/shared/controls/Touchable';
import { Notice } from '@/components/shared/states/Notice';
import type { JobPosting } from '@/domain/types/job';
import { cardAction } from './card-action';
import { JobMenu } from './JobMenu';
import { JobStatusPill } from './JobStatusPill';
import { ShareButtons } from './ShareButtons';
import { StatusActions } from './StatusActions';
import { WaitingCount } from './WaitingCount';

export function OwnJobCard({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation(['myJobs', 'common']);
  const hours = useHoursText(job);
  const place = [job.branch, job.address ?? job.placeLabel].filter(Boolean).join(' · ');
  return (
    <Card role="group" aria-label={job.title} className="grow gap-3">
      <View className="grow gap-2">
        <ChipRow className="justify-between">
          <JobStatusPill job={job} />
          <View className="-my-2.5 -mr-2.5 flex-row items-center">
            {job.status === 'open' && <ShareButtons job={job} />}
            <JobMenu job={job} />
          </View>
        </ChipRow>
        <Text variant="cardTitle" heading={2}>
          {job.title}
        </Text>
        <JobFacts place={place} pay={job.payText} hours={hours} />
      </View>
      {job.takenDown ? (
        <Notice kind="error" announced={false} text={t('takenDownText')} />
      ) : (
        <Touchable
          href={`/employer/job/${job.id}/applicants`}
          className="min-h-12 flex-row items-center gap-2 rounded-xl border border-hairline bg-page px-3 py-2"
        >
          <Icon name="people" color={job.waitingApplicants > 0 ? 'action' : 'outline'} />
          <ChipRow className="flex-1">
            <WaitingCount job={job} />
          </ChipRow>
          <Icon name="chevron-forward" size={18} color="outline" />
        </Touchable>
      )}
      {!job.takenDown && (
        <StatusActions job={job}>
          <Button {...cardAction(t('common:edit'), job.title)} href={`/employer/job/${job.id}/edit`} />
        </StatusActions>
      )}
    </Card>
  );
}
