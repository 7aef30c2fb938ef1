import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';

export async function isSpeechDenied(): Promise<boolean> {
  return (await speech.getPermissionsAsync()).status === 'denied';
}

export async function askForSpeech(): Promise<boolean> {
  return (await speech.requestPermissionsAsync()).granted;
}
