import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';

export type SpeechPermission = 'granted' | 'denied' | 'undetermined';

export async function speechPermission(): Promise<SpeechPermission> {
  return (await speech.getPermissionsAsync()).status;
}

export async function askForSpeech(): Promise<boolean> {
  return (await speech.requestPermissionsAsync()).granted;
}
