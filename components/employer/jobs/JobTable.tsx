import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Checkbox } from '@/components/shared/controls/Checkbox';
import { ChipRow } from '@/components/shared/controls/ChipRow';
import { Touchable } from '@/components/shared/controls/Touchable';
import { Notice } from '@/components/shared/states/Notice';
import { keysOf } from '@/domain/objects';
import type { JobPosting } from '@/domain/types/job';
import { useFormat } from '@/lib/translations/format';
import { JobMenu } from './JobMenu';
import { JobStatusPill } from './JobStatusPill';
import { ShareButtons } from './ShareButtons';
import { StatusActions } from './StatusActions';
import { WaitingCount } from './WaitingCount';

const ROW = 'flex-row items-center gap-3 border-b border-hairline px-2';
const COLUMNS = { job: 'flex-[3]', state: 'w-32', applicants: 'flex-[2]', date: 'w-[88px]' } as const;
const ACTIONS = 'w-[184px] flex-row items-center justify-end';

export function JobTableHead(selectAll: {
  checked: boolean;
  onChange: (checked: boolean) => void;
}): ReactElement {
  const { t } = useTranslation('myJobs');
  return (
    <View className={ROW}>
      <Checkbox hideLabel label={t('bulk.selectAll')} {...selectAll} />
      {keysOf(COLUMNS).map((column) => (
        <View key={column} className={COLUMNS[column]}>
          <Text variant="label" color="muted">
            {t(`column.${column}`)}
          </Text>
        </View>
      ))}
      <View className={ACTIONS} />
    </View>
  );
}

interface JobTableRowProps {
  job: JobPosting;
  selected: boolean;
  onSelect: (jobId: string, selected: boolean) => void;
}

export const JobTableRow = memo(function JobTableRow({
  job,
  selected,
  onSelect,
}: JobTableRowProps): ReactElement {
  const { t } = useTranslation('myJobs');
  const { timestamp } = useFormat();
  const { id, title, branch, placeLabel, reference, takenDown } = job;

  return (
    <View role="group" aria-label={title} className={`py-1 ${ROW} ${selected ? 'bg-fill' : 'bg-surface'}`}>
      <Checkbox
        hideLabel
        label={t('bulk.select', { title })}
        checked={selected}
        onChange={(checked) => onSelect(id, checked)}
      />
      <Touchable href={`/employer/job/${id}/edit`} className={`justify-center rounded-lg ${COLUMNS.job}`}>
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {[branch, placeLabel, reference].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <View className={`items-start ${COLUMNS.state}`}>
        <JobStatusPill job={job} />
      </View>
      <Touchable
        href={`/employer/job/${id}/applicants`}
        className={`justify-center rounded-lg ${COLUMNS.applicants}`}
      >
        <ChipRow>
          <WaitingCount job={job} />
        </ChipRow>
      </Touchable>
      <Text variant="small" color="muted" className={COLUMNS.date}>
        {timestamp(job.createdAt)}
      </Text>
      <View className={ACTIONS}>
        {job.status === 'open' && <ShareButtons job={job} />}
        <JobMenu job={job}>
          {takenDown ? <Notice kind="error" text={t('takenDownText')} /> : <StatusActions job={job} />}
        </JobMenu>
      </View>
    </View>
  );
});
