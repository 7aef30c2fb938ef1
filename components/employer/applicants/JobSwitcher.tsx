import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/shared/content/CountBadge';
import { Icon } from '@/components/shared/content/Icon';
import { Touchable } from '@/components/shared/controls/Touchable';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { Sheet } from '@/components/shared/overlays/Sheet';
import type { JobChoice } from '@/stores/applicant-lists';
import { JobName, useJobWords } from './JobName';
import { JobOptions, type JobOptionsProps } from './JobOptions';

export function JobSwitcher({ chosen, waiting, onChoose }: JobOptionsProps): ReactElement {
  const { t } = useTranslation('applicants');
  const wide = useIsWide();
  const words = useJobWords(chosen);
  const [open, setOpen] = useState(false);
  const newHere = chosen === 'all' ? waiting : waiting.items.find(({ id }) => id === chosen.id);
  const newElsewhere = waiting.newApplicants - (newHere?.newApplicants ?? 0);
  const news = newElsewhere > 0 ? `. ${t('newElsewhere', { count: newElsewhere })}` : '';
  const choose = (choice: JobChoice): void => {
    setOpen(false);
    onChoose(choice);
  };

  return (
    <View className={wide ? 'w-[340px] px-4 py-2' : 'px-4 pt-2'}>
      <Touchable
        aria-label={`${t('switchJob')}: ${words.join(', ')}${news}`}
        className="flex-row items-center gap-2 rounded-xl bg-fill px-3 py-1.5"
        onPress={() => setOpen(true)}
      >
        <View className="flex-1">
          <JobName choice={chosen} lines={1} />
        </View>
        {newElsewhere > 0 && <CountBadge count={newElsewhere} />}
        <Icon name="chevron-down" color="ink" />
      </Touchable>
      <Sheet tall visible={open} title={t('switchJob')} onClose={() => setOpen(false)}>
        <JobOptions chosen={chosen} waiting={waiting} onChoose={choose} />
      </Sheet>
    </View>
  );
}
