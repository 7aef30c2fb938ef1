import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/shared/forms/TextField';
import { MicButton } from './MicButton';
import { useDictation } from './use-dictation';

interface DictatedFieldProps extends Omit<TextFieldProps, 'trailing'> {
  onChangeText: (text: string) => void;
}

export function DictatedField({ onChangeText, placeholder, ...field }: DictatedFieldProps): ReactElement {
  const { t } = useTranslation('pickers');
  const dictation = useDictation(field.value, onChangeText);
  const { status, problem, cancel } = dictation;
  const empty = field.value === '';
  useEffect(() => {
    if (empty) cancel();
  }, [empty, cancel]);

  return (
    <TextField
      {...field}
      error={problem ?? field.error}
      placeholder={status === 'listening' ? t('dictation.listening') : placeholder}
      trailing={<MicButton dictation={dictation} />}
      onChangeText={(typed) => {
        cancel();
        onChangeText(typed);
      }}
    />
  );
}
