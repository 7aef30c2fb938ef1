import {
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
  ExpoSpeechRecognitionModule as speech,
} from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';
import { LANGUAGES } from '@/domain/languages/locales';
import type { Locale } from '@/domain/vocabulary';
import { askForSpeech, type SpeechPermission, speechPermission } from './speech-permission';

type DictationOutcome = 'done' | 'denied' | 'unsupported' | 'silent' | 'failed';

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

/** iOS calls every language installed, so there only a try can tell. */
async function mayWorkOnDevice(lang: string): Promise<boolean> {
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

function recognise(
  options: ExpoSpeechRecognitionOptions,
  { onTranscript, signal }: Omit<Listening, 'locale'>,
): Promise<DictationOutcome> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve('done');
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
        // iOS sends no end after a recogniser that it could not set up.
        if (outcome === 'denied') end();
      }),
      speech.addListener('end', end),
    ];
    function end(): void {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', abort);
      resolve(outcome);
    }
    signal.addEventListener('abort', abort);
    speech.start({ ...options, interimResults: true });
  });
}

/** The library leaves iOS's audio session active, which keeps other apps' music silent. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    speech.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS reports a session that was still busy, and ends it all the same.
  }
}

/** Listens until the speaker pauses or leaves the app. The sound stays on the device if it can be recognised there. */
export async function dictate({ locale, onTranscript, signal }: Listening): Promise<DictationOutcome> {
  if (!(await askForSpeech())) return 'denied';
  const lang = LANGUAGES[locale].tag;
  let heardWords = false;
  const listen = (requiresOnDeviceRecognition: boolean): Promise<DictationOutcome> =>
    recognise(
      { lang, requiresOnDeviceRecognition },
      {
        signal,
        onTranscript: (transcript) => {
          heardWords = true;
          onTranscript(transcript);
        },
      },
    );

  try {
    if (await mayWorkOnDevice(lang)) {
      const outcome = await listen(true);
      if (heardWords || (outcome !== 'unsupported' && outcome !== 'failed')) return outcome;
    }
    return await listen(false);
  } finally {
    releaseAudioSession();
  }
}

/** Ends the listening, and still delivers the last words. */
export function finishDictating(): void {
  speech.stop();
}
