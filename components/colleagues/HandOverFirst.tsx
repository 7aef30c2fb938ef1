import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/controls/Button';
import { Notice } from '@/components/shared/states/Notice';
import { TEAM_PATH } from '@/domain/screen-paths';
import { useMembers } from '@/lib/features/members/members';

/** For an owner who is about to delete their account. */
export function HandOverFirst({ onLeave }: { onLeave: () => void }): ReactElement | null {
  const { t } = useTranslation('settings');
  if (!useMembers().data?.items.some(({ isOwner }) => !isOwner)) return null;
  const openTeam = (): void => {
    onLeave();
    router.navigate(TEAM_PATH);
  };
  return (
    <Notice kind="warning" text={t('deleteTeam')}>
      <Button compact variant="secondary" label={t('handOverFirst')} onPress={openTeam} />
    </Notice>
  );
}
