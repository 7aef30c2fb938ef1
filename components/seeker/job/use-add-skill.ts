import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import { showFailure, showToast } from '@/lib/device/toast';
import { useChangeProfile, useProfile } from '@/lib/features/profile/profile';
import { useSkillLabel } from '@/lib/features/skills/skill-label';

interface SkillAdder {
  add: (skillId: string) => void;
  busy: boolean;
}

/** Adds a skill to the profile, and says in a toast how that went. */
export function useAddSkill(options?: Parameters<typeof useChangeProfile>[0]): SkillAdder {
  const { t } = useTranslation('jobDetail');
  const skillLabel = useSkillLabel();
  const change = useChangeProfile(options);
  const { max } = LIMITS.seekerSkills;
  const full = useProfile().skills.length >= max;

  const add = (skillId: string): void => {
    if (full) return showToast('error', t('score.profileFull', { max }));
    change
      .mutateAsync(({ skills }) => ({ skills: [...new Set([...skills, skillId])] }))
      .then(() => showToast('success', t('score.added', { skill: skillLabel(skillId) })), showFailure);
  };
  return { add, busy: change.isPending };
}
