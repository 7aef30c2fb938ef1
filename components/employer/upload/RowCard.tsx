import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIELD_ORDER } from '@/components/employer/job-editor/job-form';
import { Card } from '@/components/shared/content/Card';
import { Fact } from '@/components/shared/content/Fact';
import { Pill } from '@/components/shared/content/Pill';
import { Text } from '@/components/shared/content/Text';
import { Checkbox } from '@/components/shared/controls/Checkbox';
import { IconButton } from '@/components/shared/controls/IconButton';
import type { Tone } from '@/components/shared/theme/tones';
import type { PlannedRow, RowProblem } from '@/domain/uploads/plan';
import { useCompany } from '@/lib/features/company/company';
import { useSkillLabel } from '@/lib/features/skills/skill-label';
import { useErrorText } from '@/lib/translations/error-text';
import { useProblemText } from '@/lib/translations/problem-text';

const STEP_TONES: Record<PlannedRow['step'], Tone> = {
  problem: 'danger',
  create: 'success',
  update: 'action',
  reopen: 'warning',
  unchanged: 'neutral',
};

function Problem({ problem }: { problem: RowProblem }): ReactElement {
  const { t } = useTranslation(['upload', 'jobEditor']);
  const [errorText, problemText] = [useErrorText(), useProblemText()];
  const text = (): string => {
    if ('sameAsRow' in problem) return t('sameAsRow', { number: problem.sameAsRow });
    if ('isBroken' in problem) return t('brokenRow');
    if ('code' in problem) return errorText(problem);
    const field = FIELD_ORDER.find((name) => problem.field.startsWith(name));
    return `${field ? t(`jobEditor:field.${field}`) : t('column.reference')}: ${problemText(problem.problem)}`;
  };
  return <Fact icon="alert-circle" color="danger-ink" text={text()} />;
}

function Details({ job }: Pick<PlannedRow, 'job'>): ReactElement {
  const { t } = useTranslation();
  const skills = (job.requiredSkills ?? []).map(useSkillLabel()).join(', ');
  const hours =
    job.hoursText || (job.workloads ?? []).map((workload) => t(`workload.${workload}`)).join(', ');
  return (
    <>
      {job.payText ? <Fact icon="cash-outline" text={job.payText} /> : null}
      {hours ? <Fact icon="time-outline" text={hours} /> : null}
      {skills ? <Fact icon="checkmark" text={skills} numberOfLines={2} /> : null}
      {job.description ? (
        <Fact icon="document-text-outline" text={job.description.replace(/\s+/g, ' ')} numberOfLines={2} />
      ) : null}
    </>
  );
}

interface RowCardProps {
  row: PlannedRow;
  onEdit: () => void;
  onTick: (ticked: boolean) => void;
}

export function RowCard({ row, onEdit, onTick }: RowCardProps): ReactElement {
  const { t } = useTranslation(['upload', 'common']);
  const company = useCompany();
  const { number, job, step, problem, placeLabel, send } = row;
  const name = t('row', { number });

  return (
    <Card role="group" aria-label={name} className="gap-1.5">
      <View className="flex-row items-start">
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center gap-2">
            <Pill label={t(`step.${step}`)} tone={STEP_TONES[step]} />
            <Text variant="caption" color="muted">
              {name}
            </Text>
          </View>
          <Text weight="bold" numberOfLines={3}>
            {job.title || t('untitled')}
          </Text>
        </View>
        {step !== 'unchanged' && (
          <View className="-mr-2 -mt-2 flex-row">
            <IconButton icon="create-outline" label={`${t('common:edit')}: ${name}`} onPress={onEdit} />
            {!problem && (
              <Checkbox
                hideLabel
                label={t('include', { row: name })}
                checked={Boolean(send)}
                onChange={onTick}
              />
            )}
          </View>
        )}
      </View>
      {problem && <Problem problem={problem} />}
      {step === 'reopen' && <Fact icon="refresh" color="warning" text={t('reopens')} />}
      <Fact
        icon="location-outline"
        text={placeLabel ?? (job.address || company.placeLabel)}
        numberOfLines={2}
      />
      {step !== 'unchanged' && <Details job={job} />}
    </Card>
  );
}
