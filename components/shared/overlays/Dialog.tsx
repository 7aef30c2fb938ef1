import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Headline } from '@/components/shared/content/Headline';
import type { IconName } from '@/components/shared/content/Icon';
import { IconDisc } from '@/components/shared/content/IconDisc';
import { Button, type ButtonProps } from '@/components/shared/controls/Button';
import { ButtonRow } from '@/components/shared/controls/ButtonRow';
import { ErrorNotice } from '@/components/shared/states/ErrorNotice';
import type { Tone } from '@/components/shared/theme/tones';
import { Overlay } from './Overlay';

interface DialogProps {
  visible: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  confirm: ButtonProps;
  /** The second button. It reads "Cancel" and closes the dialog unless told otherwise; null leaves it out. */
  cancel?: Partial<ButtonProps> | null;
  onClose: () => void;
  busy?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function Dialog({
  visible,
  icon,
  tone = 'action',
  title,
  text,
  confirm,
  cancel,
  onClose,
  busy,
  error,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  // It stays open while its action runs, so that a failure has a place to show.
  const close = (): void => {
    if (!busy) onClose();
  };

  return (
    <Overlay visible={visible} label={title} placement="dialog" onClose={close}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-5 p-5"
      >
        {/* It takes the first focus, so the question is read out and a stray Enter decides nothing. */}
        <View tabIndex={-1} className="items-center gap-4 pt-1 web:outline-none">
          <IconDisc icon={icon} tone={tone} />
          <Headline title={title} text={text} />
        </View>
        {children}
        <ErrorNotice error={error} />
        <ButtonRow>
          {cancel !== null && (
            <Button variant="secondary" label={t('cancel')} onPress={onClose} disabled={busy} {...cancel} />
          )}
          <Button variant={tone === 'danger' ? 'danger' : 'primary'} busy={busy} {...confirm} />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}
