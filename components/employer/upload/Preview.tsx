import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { LeaveGuard } from '@/components/navigation/LeaveGuard';
import { ChoiceChips } from '@/components/shared/forms/ChoiceChips';
import { useColumnStyle } from '@/components/shared/layout/Column';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { QueryState } from '@/components/shared/states/QueryState';
import type { JobTable } from '@/domain/uploads/job-table';
import { type PlannedRow, planUpload, type ReviewedRow, type UploadPlan } from '@/domain/uploads/plan';
import { withCorrection } from '@/lib/features/uploads/corrections';
import type { JobFile } from '@/lib/features/uploads/job-file';
import { useLocatedAddresses, useReferencedJobs } from '@/lib/features/uploads/requests';
import { FileCard } from './FileCard';
import { GoneJobs } from './GoneJobs';
import { PublishFooter } from './PublishFooter';
import { RowCard } from './RowCard';
import { RowSheet } from './RowSheet';

interface PreviewProps {
  file: JobFile;
  /** Why another file could not be read. */
  failure: ReactElement;
  onChangeRows: (change: (rows: ReviewedRow[]) => ReviewedRow[]) => void;
  onChangeColumns: (columns: JobTable['columns']) => void;
  onChoose: () => void;
}

const FILTERS = ['all', 'problem', 'create', 'update', 'reopen', 'unchanged'] as const;
type Filter = (typeof FILTERS)[number];

function PlanList({
  plan,
  file,
  failure,
  onChangeRows,
  ...fileActions
}: PreviewProps & { plan: UploadPlan }): ReactElement {
  const { t } = useTranslation('upload');
  const columnStyle = useColumnStyle();
  const [wanted, setWanted] = useState<Filter>('all');
  const [isPublic, setIsPublic] = useState(true);
  const [editing, setEditing] = useState<PlannedRow>();

  const rowsUnder = (filter: Filter): PlannedRow[] =>
    plan.rows.filter(({ step }) => filter === 'all' || step === filter);
  const filters = FILTERS.filter((filter) => rowsUnder(filter).length > 0);
  const shown = filters.includes(wanted) ? wanted : 'all';
  const tick = ({ number }: PlannedRow, ticked: boolean): void =>
    onChangeRows((rows) => rows.map((row) => (row.number === number ? { ...row, ticked } : row)));

  const header = (
    <View className="gap-3">
      <FileCard file={file} isPublic={isPublic} onChangePublic={setIsPublic} {...fileActions} />
      {failure}
      {plan.gone.length > 0 && <GoneJobs jobs={plan.gone} />}
      {filters.length > 2 && (
        <ChoiceChips
          hideLabel
          label={t('show')}
          options={filters}
          labelOf={(filter) =>
            `${filter === 'all' ? t('all') : t(`step.${filter}`)} ${rowsUnder(filter).length}`
          }
          value={shown}
          onChange={setWanted}
        />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        {...scrollDefaults}
        data={rowsUnder(shown)}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => (
          <RowCard row={item} onEdit={() => setEditing(item)} onTick={(ticked) => tick(item, ticked)} />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={[columnStyle, { padding: 16, gap: 12 }]}
        windowSize={5}
      />
      <PublishFooter plan={plan} isPublic={isPublic} onChangeRows={onChangeRows} />
      {editing && (
        <RowSheet
          row={editing}
          onCorrect={(input) => onChangeRows((rows) => withCorrection(rows, plan.rows, editing, input))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

export function Preview(props: PreviewProps): ReactElement {
  const { rows } = props.file;
  const addresses = rows.flatMap(({ checked }) => ('valid' in checked && checked.valid.address) || []);
  const places = useLocatedAddresses([...new Set(addresses)]);
  const stored = useReferencedJobs();
  return (
    <>
      <QueryState query={stored}>
        {(jobs) => (
          <QueryState query={places}>
            {(found) => <PlanList plan={planUpload(rows, jobs, found)} {...props} />}
          </QueryState>
        )}
      </QueryState>
      <LeaveGuard active={rows.some(({ corrected }) => corrected)} />
    </>
  );
}
