import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobStatusPill } from '@/components/employer/jobs/JobStatusPill';
import { WaitingCount } from '@/components/employer/jobs/WaitingCount';
import { CountBadge } from '@/components/shared/content/CountBadge';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Touchable } from '@/components/shared/controls/Touchable';
import { Column } from '@/components/shared/layout/Column';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { PagedList } from '@/components/shared/states/PagedList';
import type { WaitingJobs } from '@/domain/types/application';
import type { JobPosting } from '@/domain/types/job';
import { usePostings } from '@/lib/features/jobs/postings';

function JobName({ job, lines }: { job: JobPosting; lines: number }): ReactElement {
  return (
    <View>
      <Text weight="semibold" numberOfLines={lines}>
        {job.title}
      </Text>
      <Text variant="small" color="muted" numberOfLines={lines}>
        {job.address ?? job.placeLabel}
      </Text>
    </View>
  );
}

interface JobSwitcherProps {
  job: JobPosting;
  waiting: WaitingJobs;
  onChoose: (job: JobPosting) => void;
}

export function JobSwitcher({ job, waiting, onChoose }: JobSwitcherProps): ReactElement {
  const { t } = useTranslation('applicants');
  const wide = useIsWide();
  const postings = usePostings();
  const [open, setOpen] = useState(false);
  const [newest, ...older] = postings.data?.pages ?? [];
  const waitingFirst = newest ? [{ ...newest, items: [...waiting.items, ...newest.items] }, ...older] : [];
  const newElsewhere =
    waiting.newApplicants - (waiting.items.find(({ id }) => id === job.id)?.newApplicants ?? 0);
  const news = newElsewhere > 0 ? `. ${t('newElsewhere', { count: newElsewhere })}` : '';

  const renderOption = (option: JobPosting): ReactElement => (
    <Touchable
      role="radio"
      aria-checked={option.id === job.id}
      className="flex-row items-center gap-3 border-b border-hairline bg-surface px-4 py-3 web:-outline-offset-4"
      onPress={() => {
        setOpen(false);
        onChoose(option);
      }}
    >
      <View className="flex-1 gap-1.5">
        <JobName job={option} lines={2} />
        <ChipRow>
          {option.status !== 'open' && <JobStatusPill job={option} />}
          <WaitingCount job={option} />
        </ChipRow>
      </View>
      {option.id === job.id && <Icon name="checkmark-circle" size={24} color="action" />}
    </Touchable>
  );

  return (
    <View className="bg-surface">
      <Column className="px-4 pt-2">
        <Touchable
          aria-label={`${t('switchJob')}: ${job.title}, ${job.address ?? job.placeLabel}${news}`}
          className={`flex-row items-center gap-2 rounded-xl bg-fill px-3 py-1.5 ${wide ? 'max-w-[520px]' : ''}`}
          onPress={() => setOpen(true)}
        >
          <View className="flex-1">
            <JobName job={job} lines={1} />
          </View>
          {newElsewhere > 0 && <CountBadge count={newElsewhere} />}
          <Icon name="chevron-down" color="ink" />
        </Touchable>
      </Column>
      <Sheet tall visible={open} title={t('switchJob')} onClose={() => setOpen(false)}>
        <PagedList
          layout="rows"
          query={{ ...postings, data: { pages: waitingFirst } }}
          keyOf={({ id }) => id}
          renderItem={renderOption}
          empty={<View />}
        />
      </Sheet>
    </View>
  );
}
