import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Dialog } from '@/components/shared/overlays/Dialog';
import { usePhoneRefusal } from '@/lib/translations/phone-refusal';

interface PhoneWarningProps {
  text: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  onClose: () => void;
}

export function PhoneWarning({ text, onChangeText, onSend, onClose }: PhoneWarningProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const refusal = usePhoneRefusal(text);
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <Dialog
      visible
      icon="call-outline"
      tone="warning"
      title={t('phone.title')}
      text={t('phone.text')}
      cancel={{ label: t('common:edit'), variant: 'primary' }}
      confirm={{ label: t('phone.sendAnyway'), variant: 'secondary', onPress: closeAnd(onSend) }}
      onClose={onClose}
    >
      {refusal && (
        <View className="items-center rounded-xl bg-page px-3 pt-3">
          <Text weight="semibold" className="text-center">
            {refusal.quotes}
          </Text>
          <Button
            compact
            variant="link"
            label={refusal.correction.label}
            onPress={closeAnd(() => onChangeText(refusal.correction.text))}
          />
        </View>
      )}
    </Dialog>
  );
}
