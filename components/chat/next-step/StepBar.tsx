import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/shared/content/Icon';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Text } from '@/components/shared/content/Text';
import type { Tone } from '@/components/shared/theme/tones';

interface StepBarProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text?: string;
  /** Its buttons. */
  children: ReactNode;
}

export function StepBar({ icon, tone, title, text, children }: StepBarProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={title}
      className="flex-row flex-wrap items-center gap-x-3 gap-y-2 border-b border-hairline bg-surface px-4 py-2.5"
    >
      <View className="max-w-full grow-[99] basis-72 flex-row items-center gap-3">
        <IconDisc icon={icon} tone={tone} size={36} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          {text ? (
            <Text variant="small" color="muted" numberOfLines={3}>
              {text}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="max-w-full grow flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
