export async function isSpeechDenied(): Promise<boolean> {
  // Safari before 16 recognises speech but cannot be asked about permissions.
  return (await navigator.permissions?.query({ name: 'microphone' }))?.state === 'denied';
}

/** A browser asks by itself when it starts to listen, and reports a refusal as the error `not-allowed`. */
export async function askForSpeech(): Promise<boolean> {
  return true;
}
