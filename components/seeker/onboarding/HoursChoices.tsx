import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { ChoiceChips } from '@/components/shared/forms/ChoiceChips';
import { TIMES, WORKLOADS } from '@/domain/vocabulary';
import type { Onboarding } from '@/lib/features/onboarding/use-onboarding';

/** Folded away until they are asked for, so that they cost no tap. */
export function HoursChoices({ onboarding: { dialogue, choose } }: { onboarding: Onboarding }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { workloads = [], times = [] } = dialogue.answers;
  const [open, setOpen] = useState(false);
  if (!open) {
    const label = t(workloads.length + times.length > 0 ? 'hours.change' : 'hours.choose');
    return (
      <Button
        compact
        variant="link"
        className="-ms-3 self-start"
        icon="time-outline"
        label={label}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      <ChoiceChips
        multiple
        optional
        label={t('hours.workloads')}
        options={WORKLOADS}
        labelOf={(workload) => t(`common:workload.${workload}`)}
        value={workloads}
        onChange={(chosen) => choose({ workloads: chosen })}
      />
      <ChoiceChips
        multiple
        optional
        label={t('hours.times')}
        options={TIMES}
        labelOf={(time) => t(`common:time.${time}`)}
        value={times}
        onChange={(chosen) => choose({ times: chosen })}
      />
    </>
  );
}
