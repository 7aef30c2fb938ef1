import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { OTHER_ROLE, type Role } from '@/domain/vocabulary';
import { localesFor } from '@/lib/features/account/language';
import { useLocale } from '@/lib/translations/i18n';
import { ROLE_DISCS } from './RoleCards';

export function ChosenRole({ role, onChange }: { role: Role; onChange: (role: Role) => void }): ReactElement {
  const { t } = useTranslation(['signIn', 'settings']);
  const locale = useLocale();
  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-hairline bg-surface py-1 pe-1 ps-3">
      <IconDisc {...ROLE_DISCS[role]} size={32} />
      <View className="flex-1 py-1.5" aria-live="polite">
        <Text weight="semibold">{t(`role.${role}`)}</Text>
        {!localesFor(role).includes(locale) && (
          <Text variant="caption" color="muted">
            {t('settings:employerLanguages')}
          </Text>
        )}
      </View>
      <Button compact variant="link" label={t('switchRole')} onPress={() => onChange(OTHER_ROLE[role])} />
    </View>
  );
}
