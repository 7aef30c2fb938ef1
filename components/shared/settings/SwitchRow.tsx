import type { ReactElement } from 'react';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { SwitchFace } from './SwitchFace';

interface SwitchRowProps extends Pick<SettingsRowProps, 'icon' | 'label' | 'hint' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <SettingsRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchFace on={value} />}
      {...row}
    />
  );
}
