import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/shared/content/Fact';
import type { IconName } from '@/components/shared/content/Icon';
import { type Tone, TONES } from '@/components/shared/theme/tones';
import { Announced } from './Announced';

interface BannerProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  children?: ReactNode;
}

export function Banner({ icon, text, tone = 'warning', children }: BannerProps): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <View className={`flex-row flex-wrap items-center justify-center gap-x-3 gap-y-1 px-4 py-2 ${ground}`}>
      <Announced text={text} className="max-w-full">
        <Fact icon={icon} text={text} color={ink} />
      </Announced>
      {children}
    </View>
  );
}
