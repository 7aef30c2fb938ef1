import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from '@/components/shared/controls/Touchable';
import { Column } from '@/components/shared/layout/Column';
import { useJobsHiddenByHours } from '@/lib/features/discover/hidden-by-hours';
import { useProfile } from '@/lib/features/profile/profile';
import { useWishesText } from '@/lib/translations/wishes-text';

function WishBar({ wishes }: { wishes: string }): ReactElement {
  const { t } = useTranslation('discover');
  const count = useJobsHiddenByHours();
  const hidden = count ? t('wishes.hidden', { count }) : '';
  return (
    <Touchable
      href="/seeker/profile"
      aria-label={t('wishes.change', { wishes, hidden })}
      className="justify-center border-b border-hairline bg-surface"
    >
      <Column className="flex-row items-center gap-2 px-4">
        <Icon name="time-outline" size={18} color="action" />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" numberOfLines={1}>
            {wishes}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {hidden}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Column>
    </Touchable>
  );
}

export function ActiveWishes(): ReactElement | null {
  const wishes = useWishesText()(useProfile());
  return wishes ? <WishBar wishes={wishes} /> : null;
}
