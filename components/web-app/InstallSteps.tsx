import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '@/components/shared/brand/Mark';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import { Button } from '@/components/shared/controls/Button';
import { Sheet } from '@/components/shared/overlays/Sheet';

const STEPS = [
  { name: 'share', picture: <IconDisc icon="share-outline" size={44} /> },
  { name: 'add', picture: <IconDisc icon="add" size={44} /> },
  { name: 'open', picture: <Mark size={44} /> },
] as const;

/** How to install on an iPhone or iPad. */
export function InstallSteps({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('install');
  return (
    <Sheet
      visible={visible}
      title={t('title')}
      onClose={onClose}
      footer={<Button label={t('understood')} onPress={onClose} />}
    >
      <View role="list" className="gap-5 py-1">
        {STEPS.map(({ name, picture }, index) => (
          <View key={name} role="listitem" className="flex-row items-center gap-4">
            {picture}
            <View className="flex-1 flex-row gap-2">
              <Text weight="bold">{index + 1}</Text>
              <Text className="flex-1">{t(`steps.${name}`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
