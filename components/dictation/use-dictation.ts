import { useCallback, useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { dictate, dictationAccess, finishDictating } from '@/lib/device/dictation';
import { showToast } from '@/lib/device/toast';
import { useLocale } from '@/lib/translations/i18n';

export interface Dictation {
  /** `taken`: another field is listening. */
  status: 'unavailable' | 'idle' | 'listening' | 'taken';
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
  const cancel = useCallback(() => running.current?.abort(), []);

  const status = useMicrophone(({ usable, holder }): Dictation['status'] => {
    if (!usable) return 'unavailable';
    if (!holder) return 'idle';
    return holder === id ? 'listening' : 'taken';
  });

  useEffect(() => {
    void checkAccess();
    const appState = AppState.addEventListener('change', (state) => state === 'background' && cancel());
    return () => {
      appState.remove();
      cancel();
    };
  }, [cancel]);

  const listen = async (): Promise<void> => {
    running.current = new AbortController();
    useMicrophone.setState({ holder: id });
    const outcome = await dictate({
      locale,
      signal: running.current.signal,
      onTranscript: (transcript) => onChangeText(`${text.trim()} ${transcript.trim()}`.trim()),
    }).catch(() => 'failed' as const);
    useMicrophone.setState({ holder: undefined, usable: outcome !== 'denied' && outcome !== 'unsupported' });
    if (outcome !== 'done') showToast('info', t(`dictation.${outcome}`));
  };

  return { status, start: () => void listen(), finish: finishDictating, cancel };
}
