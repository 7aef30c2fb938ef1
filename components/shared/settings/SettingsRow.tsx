import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Touchable, type TouchableProps } from '@/components/shared/controls/Touchable';

const ROW = 'min-h-14 flex-row items-center gap-3 border-t border-hairline bg-surface px-4 py-2.5';

export interface SettingsRowProps extends Pick<
  TouchableProps,
  'onPress' | 'href' | 'disabled' | 'role' | 'aria-checked'
> {
  icon: IconName;
  label: string;
  hint?: string;
  value?: string;
  danger?: boolean;
  /** Takes the chevron's place. It may be a control only in a row that cannot be pressed itself. */
  trailing?: ReactElement;
}

export function SettingsRow({
  icon,
  label,
  hint,
  value,
  danger,
  trailing,
  ...control
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} size={22} color={danger ? 'danger' : 'muted'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color={danger ? 'danger' : 'ink'}>{label}</Text>
          {value ? (
            <Text variant="small" color="muted">
              {value}
            </Text>
          ) : null}
        </View>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!control.onPress && !control.href)
    return (
      <View className={ROW}>
        {content}
        {trailing}
      </View>
    );
  return (
    <Touchable className={`${ROW} web:-outline-offset-4`} {...control}>
      {content}
      {trailing ?? <Icon name="chevron-forward" size={18} color="outline" />}
    </Touchable>
  );
}
