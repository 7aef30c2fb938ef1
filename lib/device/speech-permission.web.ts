export async function speechPermission(): Promise<'granted' | 'denied' | 'undetermined'> {
  // Safari before 16 recognises speech but cannot be asked about permissions.
  const state = (await navigator.permissions?.query({ name: 'microphone' }))?.state ?? 'prompt';
  return state === 'prompt' ? 'undetermined' : state;
}

/** A browser asks by itself when it starts to listen, and reports a refusal as the error `not-allowed`. */
export async function askForSpeech(): Promise<boolean> {
  return true;
}
