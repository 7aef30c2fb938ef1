import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobFacts } from '@/components/jobs/JobFacts';
import { Card } from '@/components/shared/content/Card';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Touchable } from '@/components/shared/controls/Touchable';
import { Notice } from '@/components/shared/states/Notice';
import type { JobPosting } from '@/domain/types/job';
import { DeleteJobButton } from './DeleteJobButton';
import { JobStatusPill } from './JobStatusPill';
import { PostingActions } from './PostingActions';
import { WaitingCount } from './WaitingCount';

export function OwnJobCard({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('myJobs');
  return (
    <Card role="group" aria-label={job.title} className="grow gap-3">
      <View className="grow gap-2">
        <ChipRow className="justify-between">
          <JobStatusPill job={job} />
          <View className="-my-2.5 -mr-2.5 flex-row items-center">
            {!job.takenDown && (
              <Button
                compact
                variant="link"
                icon="copy-outline"
                label={t('duplicate')}
                aria-label={`${t('duplicate')}: ${job.title}`}
                href={`/employer/job/new?copyOf=${job.id}`}
              />
            )}
            <DeleteJobButton job={job} />
          </View>
        </ChipRow>
        <Text variant="cardTitle" heading={2}>
          {job.title}
        </Text>
        <JobFacts place={job.address ?? job.placeLabel} pay={job.payText} hours={job.hoursText} />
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
      {!job.takenDown && <PostingActions job={job} />}
    </Card>
  );
}
