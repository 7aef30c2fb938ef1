import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Column } from '@/components/shared/layout/Column';

interface OfferBannerProps {
  text: string;
  accept: { label: string; busy?: boolean; onPress: () => void };
  decline: { label: string; onPress: () => void };
}

/** One slim line that asks for no answer, so that it holds nobody up. */
export function OfferBanner({ text, accept, decline }: OfferBannerProps): ReactElement {
  return (
    <View className="bg-action-tint">
      <Column className="flex-row items-center pe-1 ps-4">
        <View className="flex-1 flex-row flex-wrap items-center justify-between">
          <Text variant="small" className="min-w-24 flex-1 py-2 pe-3">
            {text}
          </Text>
          <Button compact variant="link" className="-ms-3" {...accept} />
        </View>
        <IconButton icon="close" {...decline} />
      </Column>
    </View>
  );
}
