import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { useState } from 'react';
import { Platform } from 'react-native';
import '@/components/navigation/screens';
import { DictatedField } from './DictatedField';

const MIC = { name: 'Speak instead of typing' };
const RELEASED = Platform.OS === 'ios' ? [[false, { notifyOthersOnDeactivation: true }]] : [];

function Form() {
  const [text, setText] = useState('');
  return <DictatedField label="Skills" value={text} onChangeText={setText} />;
}

async function startListening() {
  render(<Form />);
  fireEvent.press(await screen.findByRole('button', MIC));
  await waitFor(() => expect(speech.start).toHaveBeenCalled());
}

const emit = (event, payload?) => act(async () => speech.emit(event, payload));
const hear = (transcript) => emit('result', { results: [{ transcript }] });
const staysOnDevice = () => speech.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition);

async function failWith(error) {
  await emit('error', { error });
  await emit('end');
}

beforeEach(() => {
  jest.clearAllMocks();
  speech.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test('speech stays on the device, and iOS gives the sound back to other apps afterwards', async () => {
  await startListening();
  await hear('forklift');
  expect(speech.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  await emit('end');
  expect(screen.getByDisplayValue('forklift')).toBeOnTheScreen();
  expect(staysOnDevice()).toEqual([true]);
  expect(speech.setAudioSessionActiveIOS.mock.calls).toEqual(RELEASED);
});

test("a language that is missing on the device goes to the system's service, and the microphone stays", async () => {
  await startListening();
  await failWith('service-not-allowed');
  await hear('forklift');
  await emit('end');
  expect(staysOnDevice()).toEqual([true, false]);
  expect(screen.getByDisplayValue('forklift')).toBeOnTheScreen();
  expect(screen.getByRole('button', MIC)).toBeEnabled();
});

test('an error after the first words keeps them, and does not listen again', async () => {
  await startListening();
  await hear('forklift');
  await failWith('audio-capture');
  expect(staysOnDevice()).toEqual([true]);
  expect(screen.getByDisplayValue('forklift')).toBeOnTheScreen();
});

test.each([
  ['no-speech', /did not hear anything/, 1],
  ['network', /did not work/, 1],
  ['busy', /did not work/, 1],
  ['language-not-supported', /does not work on this device/, 0],
])('the error %s is explained', async (error, text, microphones) => {
  speech.getSupportedLocales.mockResolvedValueOnce({ installedLocales: [] });
  await startListening();
  await failWith(error);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', MIC)).toHaveLength(microphones);
  expect(speech.setAudioSessionActiveIOS.mock.calls).toEqual(RELEASED);
});

test('a refusal hides the microphone, even if no end follows it', async () => {
  await startListening();
  await emit('error', { error: 'not-allowed' });
  expect(screen.getByText(/microphone is not allowed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
