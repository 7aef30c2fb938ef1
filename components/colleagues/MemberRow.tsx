import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import type { Member } from '@/domain/types/member';
import { useAccount, useOwnsCompany } from '@/lib/features/account/account';
import { useHandCompanyOver, useRemoveMember } from '@/lib/features/colleagues/manage-team';

const LOOKS = {
  handOver: { icon: 'key-outline', tone: 'action' },
  remove: { icon: 'person-remove-outline', tone: 'danger' },
} as const;

function MemberMenu({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation('colleagues');
  const [asking, setAsking] = useState<keyof typeof LOOKS>();
  const changes = { handOver: useHandCompanyOver(), remove: useRemoveMember() };
  return (
    <Sheet visible title={member.email} onClose={onClose}>
      <SettingsCard>
        <SettingsRow
          icon={LOOKS.handOver.icon}
          label={t('handOver.action')}
          onPress={() => setAsking('handOver')}
        />
        <SettingsRow
          danger
          icon={LOOKS.remove.icon}
          label={t('remove.action')}
          onPress={() => setAsking('remove')}
        />
      </SettingsCard>
      {asking && (
        <Dialog
          visible
          {...LOOKS[asking]}
          title={t(`${asking}.question`)}
          text={t(`${asking}.effect`, { email: member.email })}
          confirm={{
            label: t(`${asking}.confirm`),
            onPress: () => changes[asking].mutate(member.userId, { onSuccess: onClose }),
          }}
          busy={changes[asking].isPending}
          error={changes[asking].error}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

export function MemberRow(member: Member): ReactElement {
  const { t } = useTranslation('colleagues');
  const [open, setOpen] = useState(false);
  const { userId, email, isOwner } = member;
  const isMe = useAccount().id === userId;
  const canManage = useOwnsCompany() && !isMe;
  const rank = t(isOwner ? 'owner' : 'member');
  return (
    <>
      <SettingsRow
        icon={isOwner ? 'key-outline' : 'person-outline'}
        label={email}
        hint={isMe ? t('you', { rank }) : rank}
        trailing={
          canManage ? (
            <IconButton icon="ellipsis-vertical" label={t('menu', { email })} onPress={() => setOpen(true)} />
          ) : undefined
        }
      />
      {open && <MemberMenu member={member} onClose={() => setOpen(false)} />}
    </>
  );
}
