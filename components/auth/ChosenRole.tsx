import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { OTHER_ROLE, type Role } from '@/domain/vocabulary';
import { ROLE_DISCS } from './RoleCards';

export function ChosenRole({ role, onChange }: { role: Role; onChange: (role: Role) => void }): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-hairline bg-surface py-1 pl-3 pr-1">
      <IconDisc {...ROLE_DISCS[role]} size={32} />
      <Text weight="semibold" className="flex-1" aria-live="polite">
        {t(`role.${role}`)}
      </Text>
      <Button compact variant="link" label={t('switchRole')} onPress={() => onChange(OTHER_ROLE[role])} />
    </View>
  );
}
