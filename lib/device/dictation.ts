import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as speech,
} from 'expo-speech-recognition';
import { AppState } from 'react-native';
import type { Locale } from '@/domain/vocabulary';
import { askForSpeech, type SpeechPermission, speechPermission } from './speech-permission';

type DictationOutcome = 'done' | 'denied' | 'unsupported' | 'silent' | 'failed';

const LANGUAGE_TAGS: Record<Locale, string> = { de: 'de-DE', en: 'en-US' };

const OUTCOMES: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationOutcome>> = {
  aborted: 'done',
  interrupted: 'done',
  'not-allowed': 'denied',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'unsupported',
  'no-speech': 'silent',
  'speech-timeout': 'silent',
};

export async function dictationAccess(): Promise<SpeechPermission | 'unsupported'> {
  return speech.isRecognitionAvailable() ? speechPermission() : 'unsupported';
}

/** Android fails if it is told to stay on the device while the language is not installed there. */
async function worksOnDevice(lang: string): Promise<boolean> {
  if (!speech.supportsOnDeviceRecognition()) return false;
  return speech.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(lang),
    () => false,
  );
}

interface Listening {
  locale: Locale;
  /** Gets all that was heard so far, again and again. */
  onTranscript: (transcript: string) => void;
  /** Ends at once and drops what is still being recognised. */
  signal: AbortSignal;
}

/** Listens until the speaker pauses or leaves the app. */
export async function dictate({ locale, onTranscript, signal }: Listening): Promise<DictationOutcome> {
  if (!(await askForSpeech())) return 'denied';
  const lang = LANGUAGE_TAGS[locale];
  const requiresOnDeviceRecognition = await worksOnDevice(lang);
  if (signal.aborted) return 'done';

  return new Promise((resolve) => {
    let outcome: DictationOutcome = 'done';
    const abort = (): void => speech.abort();
    const subscriptions = [
      // Not before now: on Android, asking for the permission also sends the app to the background.
      AppState.addEventListener('change', (state) => state === 'background' && abort()),
      speech.addListener('result', ({ results: [best] }) => {
        if (best?.transcript && !signal.aborted) onTranscript(best.transcript);
      }),
      speech.addListener('error', ({ error }) => {
        outcome = OUTCOMES[error] ?? 'failed';
      }),
      speech.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', abort);
        resolve(outcome);
      }),
    ];
    signal.addEventListener('abort', abort);
    speech.start({ lang, interimResults: true, requiresOnDeviceRecognition });
  });
}

/** Ends the listening, and still delivers the last words. */
export function finishDictating(): void {
  speech.stop();
}
