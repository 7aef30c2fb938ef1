import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Headline } from '@/components/shared/content/Headline';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Button, type ButtonProps } from '@/components/shared/controls/Button';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, action, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-md grow items-center justify-center gap-5 self-center px-6 py-10">
      <Icon name={icon} size={72} color="faint" />
      <Headline title={title} text={text} />
      {action && <Button {...action} />}
      {children}
    </View>
  );
}
