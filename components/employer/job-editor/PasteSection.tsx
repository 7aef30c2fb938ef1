import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Section } from '@/components/shared/content/Section';
import { Button } from '@/components/shared/controls/Button';
import { TextField } from '@/components/shared/forms/TextField';
import type { PendingInput } from '@/components/shared/forms/use-pending-input';
import { AdSummary } from './AdSummary';
import { useAdReading } from './use-ad-reading';
import type { Editing } from './use-editing';

/** Nobody types this many characters at once. */
const SHORTEST_PASTE = 40;

export function PasteSection({
  editing,
  pendingInput,
}: {
  editing: Editing;
  pendingInput: PendingInput;
}): ReactElement {
  const { t } = useTranslation(['jobEditor', 'errors']);
  const ad = useStore(editing.draft, (draft) => draft.ad);
  const { mutateAsync, isPending, isError } = useAdReading(editing);
  const [text, setText] = useState('');
  const [replacing, setReplacing] = useState(false);
  const reading = useRef<Promise<boolean>>(undefined);

  const read = (pasted: string): Promise<boolean> => {
    const finish = (): boolean => {
      Keyboard.dismiss();
      setText('');
      setReplacing(false);
      return true;
    };
    reading.current = mutateAsync(pasted)
      .then(finish, () => false)
      .finally(() => (reading.current = undefined));
    return reading.current;
  };

  useEffect(() => pendingInput.register(async () => reading.current ?? (!text.trim() || read(text))));

  const change = (typed: string): void => {
    setText(typed);
    if (typed.length - text.length >= SHORTEST_PASTE) void read(typed);
  };

  if (ad && !replacing) return <AdSummary ad={ad} onReplace={() => setReplacing(true)} />;
  return (
    <Section title={t('paste.title')}>
      <TextField
        multiline
        hideLabel
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        error={isError ? t('errors:offline') : undefined}
        value={text}
        onChangeText={change}
      />
      {text.trim() !== '' && (
        <Button
          variant="tinted"
          icon="sparkles"
          label={t('paste.read')}
          busy={isPending}
          onPress={() => void read(text)}
        />
      )}
    </Section>
  );
}
