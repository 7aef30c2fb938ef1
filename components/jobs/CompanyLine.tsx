import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/content/Avatar';
import { Text } from '@/components/shared/content/Text';
import type { JobCard } from '@/domain/types/job';
import { logoUri } from '@/lib/core/config';
import type { CardSize } from './card-size';

export function CompanyLine({ card, roomy, fixedHeight }: CardSize & { card: JobCard }): ReactElement {
  const { t } = useTranslation();
  const { companyName, logoUrl, replySpeed } = card;
  return (
    <View className={`flex-row items-center ${roomy ? 'gap-3' : 'gap-2'}`}>
      <Avatar name={companyName} uri={logoUri(logoUrl)} size={roomy ? 48 : 32} />
      <View className="flex-1">
        <Text
          variant={roomy ? 'body' : 'small'}
          weight="medium"
          color="muted"
          numberOfLines={fixedHeight ? 1 : undefined}
        >
          {companyName}
        </Text>
        {replySpeed && (
          <Text variant="caption" color={replySpeed === 'slow' ? 'muted' : 'success'}>
            {t(`replySpeed.${replySpeed}`)}
          </Text>
        )}
      </View>
    </View>
  );
}
