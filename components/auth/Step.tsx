import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Headline } from '@/components/shared/content/Headline';
import type { IconName } from '@/components/shared/content/Icon';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';

// On a narrower phone, the picture would push the field out of view.
const PICTURE_FROM_WIDTH = 350;

interface StepProps {
  icon: IconName;
  title: string;
  text: string;
  children: ReactNode;
}

export function Step({ icon, title, text, children }: StepProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <ScrollBody>
      <View className="w-full max-w-md gap-4 self-center lg:pt-12">
        <View className="items-center gap-4 py-4">
          {width >= PICTURE_FROM_WIDTH && <IconDisc icon={icon} size={64} />}
          <Headline title={title} text={text} />
        </View>
        {children}
      </View>
    </ScrollBody>
  );
}
