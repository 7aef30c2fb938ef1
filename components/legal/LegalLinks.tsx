import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import type { LegalPage } from '@/lib/features/legal/public-pages';

export function LegalLinks({ pages }: { pages: readonly LegalPage[] }): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <View className="flex-row flex-wrap justify-center">
      {pages.map((page) => (
        <Touchable key={page} href={`/legal/${page}`} className="max-w-full justify-center rounded-xl px-2">
          <Text variant="caption" color="muted" className="underline">
            {t(`page.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
