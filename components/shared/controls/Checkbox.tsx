import type { ReactElement } from 'react';
import { Icon } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: keyof typeof ICONS;
  hideLabel?: boolean;
  disabled?: boolean;
}

export function Checkbox({
  label,
  checked,
  onChange,
  role = 'checkbox',
  hideLabel,
  disabled,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={`flex-row items-center gap-3 rounded-xl py-2 ${hideLabel ? 'justify-center' : ''}`}
    >
      <Icon name={ICONS[role][checked ? 'on' : 'off']} size={26} color={checked ? 'action' : 'outline'} />
      {!hideLabel && <Text>{label}</Text>}
    </Touchable>
  );
}
