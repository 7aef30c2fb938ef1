import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { PagedList } from '@/components/shared/states/PagedList';
import type { JobPosting } from '@/domain/types/job';
import { itemsOf, type PagedQuery } from '@/lib/core/pages';
import { BulkBar } from './BulkBar';
import { JobTableHead, JobTableRow } from './JobTable';
import { OwnJobCard } from './OwnJobCard';

interface JobListProps {
  query: PagedQuery<JobPosting>;
  header?: ReactElement;
  empty: ReactElement;
}

const keyOf = ({ id }: JobPosting): string => id;

export function JobCards(list: JobListProps): ReactElement {
  return (
    <PagedList
      {...list}
      layout="grid"
      underFloatingButton={!useIsWide()}
      keyOf={keyOf}
      renderItem={(job) => <OwnJobCard job={job} />}
    />
  );
}

/** Bulk actions reach only the selected rows that the filter still shows. */
export function JobRows({ query, header, empty }: JobListProps): ReactElement {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const jobs = itemsOf(query.data);
  const selected = jobs.filter(({ id }) => selectedIds.includes(id));
  const select = useCallback(
    (jobId: string, checked: boolean) =>
      setSelectedIds((ids) => (checked ? [...ids, jobId] : ids.filter((id) => id !== jobId))),
    [],
  );

  const head = (
    <>
      {header && <View className="p-4">{header}</View>}
      {jobs.length > 0 && (
        <JobTableHead
          checked={selected.length === jobs.length}
          onChange={(all) => setSelectedIds(all ? jobs.map(keyOf) : [])}
        />
      )}
    </>
  );

  return (
    <>
      <PagedList
        {...{ query, empty, keyOf }}
        layout="rows"
        header={head}
        renderItem={(job) => (
          <JobTableRow job={job} selected={selectedIds.includes(job.id)} onSelect={select} />
        )}
      />
      {selected.length > 0 && <BulkBar jobs={selected} onClear={() => setSelectedIds([])} />}
    </>
  );
}
