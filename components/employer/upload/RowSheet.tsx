import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FIELD_ORDER, useJobForm } from '@/components/employer/job-editor/job-form';
import { OfferSection } from '@/components/employer/job-editor/OfferSection';
import { AddressSection } from '@/components/employer/job-editor/PlaceSection';
import { SkillsSection } from '@/components/employer/job-editor/SkillsSection';
import { WorkSection } from '@/components/employer/job-editor/WorkSection';
import { Section } from '@/components/shared/content/Section';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { FormChoice } from '@/components/shared/forms/FormChoice';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { Notice } from '@/components/shared/states/Notice';
import { usePendingInput } from '@/components/shared/forms/use-pending-input';
import type { JobInput } from '@/domain/schemas/job';
import { lacksPlace, type PlannedRow } from '@/domain/uploads/plan';
import { AREAS, JOB_TYPES } from '@/domain/vocabulary';
import { NEW_JOB } from '@/lib/features/jobs/job-input';
import { OTHER_LIST, type SkillList, without } from '@/lib/features/jobs/ticks';

interface RowSheetProps {
  row: PlannedRow;
  onCorrect: (input: JobInput) => void;
  onClose: () => void;
}

const NO_OFFERS = { requiredSkills: [], niceSkills: [] };

export function RowSheet({ row, onCorrect, onClose }: RowSheetProps): ReactElement {
  const { t } = useTranslation(['upload', 'jobEditor', 'common']);
  const form = useJobForm({ defaultValues: { ...NEW_JOB, ...row.job }, mode: 'onChange' });
  const { control, formState, getValues, setValue, trigger } = form;
  const { errors, isDirty } = formState;
  const pendingInput = usePendingInput();
  const wrong = FIELD_ORDER.find((name) => errors[name]);

  useEffect(() => void trigger(), [trigger]);

  const chooseSkills = (name: SkillList, skills: string[]): void => {
    setValue(name, skills, { shouldDirty: true, shouldValidate: true });
    setValue(OTHER_LIST[name], without(getValues(OTHER_LIST[name]), skills), { shouldValidate: true });
  };
  // Closing keeps what was typed too, finished or not: the row then shows what it still lacks.
  const close = (): void => {
    if (isDirty || row.refusal) onCorrect(getValues());
    onClose();
  };
  const apply = async (): Promise<void> => {
    if ((await pendingInput.takeAll()) && (await trigger())) {
      onCorrect(getValues());
      onClose();
    }
  };

  const footer = (
    <>
      {wrong && <Notice kind="error" text={t('check', { field: t(`jobEditor:field.${wrong}`) })} />}
      <Button label={t('apply')} onPress={() => void apply()} />
    </>
  );

  return (
    <Sheet visible title={t('row', { number: row.number })} onClose={close} footer={footer}>
      {lacksPlace(row) && <AddressSection form={form} />}
      <WorkSection form={form} />
      <Section title={t('jobEditor:section.kind')}>
        <FormChoice
          control={control}
          name="area"
          label={t('column.area')}
          options={AREAS}
          labelOf={(area) => t(`common:area.${area}`)}
        />
        <FormChoice
          control={control}
          name="jobType"
          label={t('column.contract')}
          options={JOB_TYPES}
          labelOf={(type) => t(`common:jobType.${type}`)}
        />
      </Section>
      <SkillsSection
        form={form}
        pendingInput={pendingInput}
        offers={NO_OFFERS}
        ticked={false}
        chooseSkills={chooseSkills}
      />
      <OfferSection form={form} />
      {!lacksPlace(row) && <AddressSection form={form} />}
      {row.leftOut.length > 0 && (
        <Section title={t('leftOut')}>
          <Text variant="small" color="muted">
            {row.leftOut.join('\n\n')}
          </Text>
        </Section>
      )}
    </Sheet>
  );
}
