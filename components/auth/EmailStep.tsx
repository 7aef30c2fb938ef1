import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { FormTextField } from '@/components/shared/forms/FormTextField';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import { codeRequestSchema } from '@/domain/schemas/auth';
import { useRequestCode } from '@/lib/features/session/sign-in';
import type { SentCode } from '@/stores/pending-sign-in';
import { Step } from './Step';

interface EmailStepProps {
  email: string;
  onSent: (sent: SentCode) => void;
  children: ReactNode;
}

export function EmailStep({ email, onSent, children }: EmailStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const send = handleSubmit((values) => request.mutate(values.email, { onSuccess: onSent }));

  return (
    <Step icon="mail" title={t('emailQuestion')} text={t('emailWhy')}>
      {children}
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void send()}
      />
      <ErrorNotice error={request.error} />
      <Button label={t('sendCode')} busy={request.isPending} onPress={send} />
      <View className="pt-2">
        <Text variant="caption" color="muted" className="text-center">
          {t('agreement')}
        </Text>
        <LegalLinks pages={['terms', 'privacy']} />
      </View>
    </Step>
  );
}
