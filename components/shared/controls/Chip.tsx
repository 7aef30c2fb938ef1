import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconName } from '@/components/shared/content/Icon';
import { Text } from '@/components/shared/content/Text';
import type { ColorName } from '@/components/shared/theme/tones';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  plain: { box: 'border-fill bg-fill', ink: 'ink' },
  matched: { box: 'border-success-tint bg-success-tint', ink: 'success', before: 'checkmark' },
  missing: { box: 'border-faint bg-surface', ink: 'muted' },
  removable: { box: 'border-action-tint bg-action-tint', ink: 'action-ink', after: 'close' },
  action: { box: 'border-action bg-surface', ink: 'action-ink' },
  unselected: { box: 'border-outline bg-surface', ink: 'ink' },
  selected: { box: 'border-action bg-action', ink: 'inverse', before: 'checkmark' },
} satisfies Record<string, Look>;

interface Look {
  box: string;
  ink: ColorName;
  before?: IconName;
  after?: IconName;
}

interface FaceProps {
  label: string;
  look: Look;
  icon?: IconName;
  roomy?: boolean;
  /** For where room is given: `oneLine` cuts a long label, and `small` also shrinks the chip. */
  fit?: 'oneLine' | 'small';
}

function Face({ label, look, icon = look.before, roomy, fit }: FaceProps): ReactElement {
  const small = fit === 'small';
  const padding = small ? 'px-2 py-[3px]' : 'px-2.5 py-1';
  return (
    <View
      className={`flex-row items-center justify-center gap-1 rounded-3xl border ${roomy ? 'min-h-11 px-3.5 py-2' : padding} ${look.box}`}
    >
      {icon && <Icon name={icon} size={small ? 14 : 16} color={look.ink} />}
      <Text variant={small ? 'caption' : 'small'} weight="medium" color={look.ink} numberOfLines={fit && 1}>
        {label}
      </Text>
      {look.after && <Icon name={look.after} size={16} color={look.ink} />}
    </View>
  );
}

function PressableChip({ label, look, icon, ...props }: FaceProps & TouchableProps): ReactElement {
  return (
    <Touchable aria-label={label} className="max-w-full rounded-3xl" {...props}>
      <Face label={label} look={look} icon={icon} roomy />
    </Touchable>
  );
}

interface ChipProps extends Pick<FaceProps, 'fit'> {
  label: string;
  variant?: 'plain' | 'matched' | 'missing';
}

export function Chip({ label, variant = 'plain', fit }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const verdict: ViewProps =
    variant === 'plain'
      ? {}
      : { accessible: true, role: 'img', 'aria-label': t(`chip.${variant}`, { label }) };
  return (
    <View className="max-w-full" {...verdict}>
      <Face label={label} look={LOOKS[variant]} fit={fit} />
    </View>
  );
}

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableChip
      label={label}
      aria-label={t('chip.remove', { label })}
      look={LOOKS.removable}
      onPress={onRemove}
    />
  );
}

interface ActionChipProps extends Pick<TouchableProps, 'aria-label' | 'disabled'> {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function ActionChip(props: ActionChipProps): ReactElement {
  return <PressableChip look={LOOKS.action} {...props} />;
}

interface SelectableChipProps extends Omit<ActionChipProps, 'icon'> {
  selected: boolean;
  role?: 'checkbox' | 'radio';
}

export function SelectableChip({ selected, role = 'checkbox', ...props }: SelectableChipProps): ReactElement {
  return (
    <PressableChip
      role={role}
      aria-checked={selected}
      look={selected ? LOOKS.selected : LOOKS.unselected}
      {...props}
    />
  );
}
