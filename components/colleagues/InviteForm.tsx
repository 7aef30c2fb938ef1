import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/content/Card';
import { Button } from '@/components/shared/controls/Button';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { invitationSchema } from '@/domain/schemas/auth';
import { INVITATION_DAYS } from '@/domain/types/invitation';
import { showToast } from '@/lib/device/toast';
import { useInvite } from '@/lib/features/colleagues/manage-team';

export function InviteForm(): ReactElement {
  const { t } = useTranslation('colleagues');
  const invite = useInvite();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(invitationSchema),
    defaultValues: { email: '' },
  });
  const send = handleSubmit(({ email }) =>
    invite.mutate(email, {
      onSuccess: () => {
        reset();
        showToast('success', t('invited', { email }));
      },
    }),
  );

  return (
    <Card className="gap-3">
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        hint={t('emailHint', { days: INVITATION_DAYS })}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void send()}
      />
      <ErrorNotice error={invite.error} />
      <Button icon="paper-plane-outline" label={t('invite')} busy={invite.isPending} onPress={send} />
    </Card>
  );
}
