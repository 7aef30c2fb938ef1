import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { dictate, dictationAccess, finishDictating } from '@/lib/device/dictation';
import { useLocale } from '@/lib/translations/i18n';

export interface Dictation {
  /** `taken`: another field is listening. */
  status: 'unavailable' | 'idle' | 'listening' | 'taken';
  /** Why the last try gave no text. It shows beside the field, since a toast would lie under a sheet. */
  problem: string | undefined;
  start: () => void;
  finish: () => void;
  /** For when the text is sent or edited: later words must not overwrite it. */
  cancel: () => void;
}

const useMicrophone = create<{ usable?: boolean; holder?: string }>(() => ({}));

async function checkAccess(): Promise<void> {
  const access = await dictationAccess();
  // A refusal that the system does not remember still holds until the app is started again.
  useMicrophone.setState(({ usable = true }) => ({
    usable: access === 'undetermined' ? usable : access === 'granted',
  }));
}

/** Adds what is spoken to a field's text, so that someone who paused can simply go on. */
export function useDictation(text: string, onChangeText: (text: string) => void): Dictation {
  const { t } = useTranslation('pickers');
  const locale = useLocale();
  const id = useId();
  const running = useRef<AbortController>(undefined);
  const [problem, setProblem] = useState<string>();
  const cancel = useCallback(() => {
    running.current?.abort();
    setProblem(undefined);
  }, []);

  const status = useMicrophone(({ usable, holder }): Dictation['status'] => {
    if (!usable) return 'unavailable';
    if (!holder) return 'idle';
    return holder === id ? 'listening' : 'taken';
  });

  useEffect(() => {
    void checkAccess();
    return cancel;
  }, [cancel]);

  const listen = async (): Promise<void> => {
    setProblem(undefined);
    running.current = new AbortController();
    useMicrophone.setState({ holder: id });
    const outcome = await dictate({
      locale,
      signal: running.current.signal,
      onTranscript: (transcript) => onChangeText(`${text.trim()} ${transcript.trim()}`.trim()),
    }).catch(() => 'failed' as const);
    useMicrophone.setState({ holder: undefined, usable: outcome !== 'denied' && outcome !== 'unsupported' });
    if (outcome !== 'done') setProblem(t(`dictation.${outcome}`));
  };

  return { status, problem, start: () => void listen(), finish: finishDictating, cancel };
}
