import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LeaveGuard } from '@/components/navigation/LeaveGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { Opportunities } from '@/components/seeker/discover/Opportunities';
import { DataCard } from '@/components/settings/DataCard';
import { Button } from '@/components/shared/controls/Button';
import { ResumedNotice } from '@/components/shared/forms/ResumedNotice';
import { AfterPaint } from '@/components/shared/layout/AfterPaint';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { Notice } from '@/components/shared/states/Notice';
import { usePendingInput } from '@/components/shared/forms/use-pending-input';
import { LIMITS } from '@/domain/limits';
import { pick } from '@/domain/objects';
import { PROFILE_FIELD_NAMES, type ProfileInput, profileSchema } from '@/domain/schemas/profile';
import { showFieldErrors } from '@/lib/api/field-errors';
import { showFailure, showToast } from '@/lib/device/toast';
import { useFormDraft } from '@/lib/features/drafts/use-form-draft';
import { useChangeProfile, useProfile } from '@/lib/features/profile/profile';
import { EmployerView } from './EmployerView';
import { PauseCard } from './PauseCard';
import { ProfileFields } from './ProfileFields';

const PLACE_FIELDS = ['placeLabel', 'lat', 'lng'] as const;

/** A place is chosen from the server's own, and the pause is a switch that saves itself. */
const FIELDS_THAT_CAN_BE_WRONG = PROFILE_FIELD_NAMES.filter(
  (name) => name !== 'lat' && name !== 'lng' && name !== 'placeLabel' && name !== 'paused',
);

/** The fields that this app knows, whatever else the server sent. */
const profileInput = (profile: ProfileInput): ProfileInput => pick(profile, PROFILE_FIELD_NAMES);

type Lists = Pick<ProfileInput, 'skills' | 'areas'>;

function joined({ skills, areas }: Lists, more: Partial<Lists>): Lists {
  return {
    skills: [...new Set([...skills, ...(more.skills ?? [])])],
    areas: [...new Set([...areas, ...(more.areas ?? [])])],
  };
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'pickers', 'common']);
  const wide = useIsWide();
  const profile = useProfile();
  const saving = useChangeProfile();
  const adding = useChangeProfile();
  const pendingInput = usePendingInput();
  const values = useMemo(() => profileInput(profile), [profile]);
  const form = useForm<ProfileInput>({
    resolver: yupResolver(profileSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const draft = useFormDraft(form, { record: 'profile', saved: values, placeFields: PLACE_FIELDS });
  const { errors, dirtyFields } = form.formState;
  const wrong = FIELDS_THAT_CAN_BE_WRONG.filter((name) => errors[name]).map((name) => t(`field.${name}`));

  const send = form.handleSubmit(({ paused, ...edited }) =>
    saving.mutate(() => edited, {
      onSuccess: (saved) => {
        form.reset(profileInput(saved), { keepDirtyValues: false });
        showToast('success', t('common:saved'));
      },
      onError: (error) => showFieldErrors(error, form.setError),
    }),
  );

  const save = async (): Promise<void> => {
    if (await pendingInput.takeAll()) await send();
  };

  // The counts are about the saved profile, so what they offer is saved at once, and joins any unsaved edits.
  const add = (more: Partial<Lists>): void => {
    const { skills, areas } = joined(form.getValues(), more);
    const { max } = LIMITS.seekerSkills;
    if (Math.max(skills.length, joined(profile, more).skills.length) > max)
      return showToast('error', t('pickers:skills.full', { max }));
    if (dirtyFields.skills) form.setValue('skills', skills);
    if (dirtyFields.areas) form.setValue('areas', areas);
    adding.mutate((saved) => joined(saved, more), {
      onSuccess: () => showToast('success', t('common:saved')),
      onError: showFailure,
    });
  };

  const footer = (
    <>
      {wrong.length > 0 ? (
        <Notice kind="error" text={t('common:checkFields', { fields: wrong.join(', ') })} />
      ) : (
        <ErrorNotice error={saving.error} />
      )}
      <Button
        label={t('common:save')}
        busy={saving.isPending}
        className={wide ? 'w-[380px] self-end' : ''}
        onPress={() => void save()}
      />
    </>
  );

  return (
    <PushedScreen over="settings" title={t('title')} width={wide ? 'wide' : 'narrow'}>
      <ScrollBody footer={footer}>
        {draft.resumed && <ResumedNotice onDiscard={draft.discard} />}
        <View className={wide ? 'flex-row items-start gap-4' : 'gap-4'}>
          <View className={wide ? 'flex-1 gap-4' : 'gap-4'}>
            <ProfileFields form={form} pendingInput={pendingInput} />
          </View>
          <View className={wide ? 'w-[380px] gap-4' : 'gap-4'}>
            <AfterPaint>
              <EmployerView control={form.control} />
              <Opportunities
                onAddSkill={(id) => add({ skills: [id] })}
                onAddArea={(area) => add({ areas: [area] })}
              />
              <PauseCard />
              <DataCard />
            </AfterPaint>
          </View>
        </View>
      </ScrollBody>
      <LeaveGuard active={Object.keys(dirtyFields).length > 0} onDiscard={draft.forget} />
    </PushedScreen>
  );
}
