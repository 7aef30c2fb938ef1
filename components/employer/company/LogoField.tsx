import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/content/Avatar';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Button } from '@/components/shared/controls/Button';
import { IconButton } from '@/components/shared/controls/IconButton';
import { Field } from '@/components/shared/forms/Field';
import { announce } from '@/lib/device/announce';
import { type LogoProblem, MOST_MEGABYTES, type PickedLogo, pickLogo } from '@/lib/device/pick-logo';

const SIZE = 56;

interface LogoFieldProps {
  uri: string | undefined;
  onChange: (logo: PickedLogo | null) => void;
}

export function LogoField({ uri, onChange }: LogoFieldProps): ReactElement {
  const { t } = useTranslation('company');
  const [problem, setProblem] = useState<LogoProblem>();
  const [picking, setPicking] = useState(false);

  const change = (logo: PickedLogo | null): void => {
    setProblem(undefined);
    onChange(logo);
    announce(logo ? t('logo.chosen') : t('logo.removed'));
  };

  const pick = async (): Promise<void> => {
    setPicking(true);
    const picked = await pickLogo();
    setPicking(false);
    if (typeof picked === 'string') setProblem(picked);
    else if (picked) change(picked);
  };

  return (
    <Field
      optional
      label={t('logo.label')}
      hint={t('logo.hint')}
      error={problem && t(`logo.${problem}`, { megabytes: MOST_MEGABYTES })}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        {uri ? (
          <Avatar name={t('logo.label')} uri={uri} size={SIZE} />
        ) : (
          <IconDisc icon="storefront-outline" tone="neutral" size={SIZE} />
        )}
        <Button
          compact
          variant="tinted"
          icon="image-outline"
          label={uri ? t('logo.change') : t('logo.choose')}
          busy={picking}
          onPress={() => void pick()}
        />
        {uri ? (
          <IconButton icon="trash-outline" label={t('logo.remove')} onPress={() => change(null)} />
        ) : null}
      </View>
    </Field>
  );
}
