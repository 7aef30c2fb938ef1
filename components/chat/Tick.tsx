import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import type { ColorName } from '@/components/shared/theme/tones';
import type { Delivery } from '@/lib/features/chat/timeline';

const ICONS: Record<Delivery, IconName> = {
  queued: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  refused: 'alert-circle',
};

export function Tick({ delivery, color }: { delivery: Delivery; color: ColorName }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View accessible role="img" aria-label={t(`delivery.${delivery}`)}>
      <Icon name={ICONS[delivery]} size={16} color={delivery === 'refused' ? 'danger-ink' : color} />
    </View>
  );
}
