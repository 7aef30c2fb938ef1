import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/components/shared/content/Card';
import { Icon } from '@/components/shared/content/Icon';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { type Role, ROLES } from '@/domain/vocabulary';

export const ROLE_DISCS = {
  seeker: { icon: 'person', tone: 'action' },
  employer: { icon: 'storefront', tone: 'success' },
} as const;

export function RoleCards({ onChoose }: { onChoose: (role: Role) => void }): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <View className="gap-3">
      {ROLES.map((role) => (
        <PressableCard
          key={role}
          label={`${t(`role.${role}`)}. ${t(`roleHint.${role}`)}`}
          onPress={() => onChoose(role)}
          className="min-h-[104px] flex-row items-center gap-3.5"
        >
          <IconDisc {...ROLE_DISCS[role]} />
          <View className="flex-1 gap-0.5">
            <Text variant="cardTitle">{t(`role.${role}`)}</Text>
            <Text variant="small" color="muted">
              {t(`roleHint.${role}`)}
            </Text>
          </View>
          <Icon name="arrow-forward" color="muted" />
        </PressableCard>
      ))}
    </View>
  );
}
