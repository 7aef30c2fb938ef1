import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { colors } from '@/components/shared/theme/colors';

/** Only shows the state: the whole row is the control. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        thumbColor={colors.surface}
        trackColor={{ true: colors.action, false: colors.outline }}
      />
    </View>
  );
}
