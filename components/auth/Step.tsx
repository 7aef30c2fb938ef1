import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Headline } from '@/components/shared/content/Headline';
import type { IconName } from '@/components/shared/content/Icon';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { ScrollBody } from '@/components/shared/layout/ScrollBody';

interface StepProps {
  icon: IconName;
  title: string;
  text: string;
  children: ReactNode;
}

export function Step({ icon, title, text, children }: StepProps): ReactElement {
  return (
    <ScrollBody>
      <View className="w-full max-w-md gap-4 self-center lg:pt-12">
        <View className="items-center gap-4 py-4">
          <IconDisc icon={icon} size={64} />
          <Headline title={title} text={text} />
        </View>
        {children}
      </View>
    </ScrollBody>
  );
}
