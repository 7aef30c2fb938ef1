import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/shared/content/Fact';
import { Touchable } from '@/components/shared/controls/Touchable';
import { useMakeResponsible, useResponsible } from '@/lib/features/applications/overview';
import { useColleagueName } from '@/lib/features/members/members';
import { ColleagueSheet } from './ColleagueSheet';

export function Responsible({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation('applicants');
  const nameOf = useColleagueName();
  const { data: responsible } = useResponsible(jobId);
  const { mutateAsync: makeResponsible } = useMakeResponsible(jobId);
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  if (!responsible) return null;

  return (
    <>
      <Touchable className="shrink justify-center px-4" onPress={() => setChoosing(true)}>
        <Fact
          icon="person-outline"
          color="action-ink"
          numberOfLines={1}
          text={t('responsible.is', { colleague: nameOf(responsible.userId) })}
        />
      </Touchable>
      {choosing && (
        <ColleagueSheet
          title={t('responsible.title')}
          text={t('responsible.text')}
          action={t('responsible.confirm')}
          exceptId={responsible.userId}
          onChoose={(userId) => makeResponsible(userId).then(close)}
          onClose={close}
        />
      )}
    </>
  );
}
