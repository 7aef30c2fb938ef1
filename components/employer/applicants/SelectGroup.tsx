import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Sheet } from '@/components/shared/overlays/Sheet';
import { SettingsCard } from '@/components/shared/settings/SettingsCard';
import { SettingsRow } from '@/components/shared/settings/SettingsRow';
import type { Group } from './use-selection';

const GROUPS = [
  { group: 'all', icon: 'checkbox-outline' },
  { group: 'lacking', icon: 'remove-circle-outline' },
] as const;

interface SelectGroupProps {
  disabled: boolean;
  onSelect: (group: Group) => void;
}

export function SelectGroup({ disabled, onSelect }: SelectGroupProps): ReactElement {
  const { t } = useTranslation('applicants');
  const [open, setOpen] = useState(false);
  const choices = GROUPS.map(({ group, icon }) => ({
    icon,
    disabled,
    label: t(`select.${group}`),
    onPress: () => {
      setOpen(false);
      onSelect(group);
    },
  }));

  return (
    <>
      <IconButton
        icon="checkbox-outline"
        tone="action"
        label={t('select.several')}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('select.several')} onClose={() => setOpen(false)}>
        <SettingsCard>
          {choices.map((choice) => (
            <SettingsRow key={choice.label} {...choice} />
          ))}
        </SettingsCard>
      </Sheet>
    </>
  );
}
