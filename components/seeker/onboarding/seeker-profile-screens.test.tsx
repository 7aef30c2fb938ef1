import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { renderApp, SEEKER } from '@/components/testing/render-app';
import * as download from '@/lib/features/skills/recogniser';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const MIC = 'Speak instead of typing';
const HALLE = { label: '06108 Halle', lat: 51.48, lng: 11.97 };

const replies = {
  'PUT /me/profile': ({ body }) => ({ ...SEEKER.profile, ...body }),
  'PATCH /me/profile': SEEKER.profile,
  'POST /places/nearest': HALLE,
  'POST /places/geocode': { items: [HALLE] },
  'GET /jobs/suggested': { items: [] },
  'GET /me/opportunities': { skills: [], areas: [] },
};

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const savedProfiles = (server) => server.inputsOf('PUT /me/profile').map(({ body }) => body);
const startOnboarding = () => renderApp('/seeker/onboarding', { as: { ...SEEKER, profile: null }, replies });

async function type(text) {
  fireEvent.changeText(await screen.findByLabelText('Your answer'), text);
  await press('Send');
}

async function speak(transcript) {
  speech.start.mockClear();
  await press(MIC);
  await waitFor(() => expect(speech.start).toHaveBeenCalled());
  await act(async () => {
    speech.emit('result', { results: [{ transcript }] });
    speech.emit('end');
  });
}

async function answerUpToThePlace() {
  await type('forklift');
  await press('Continue');
  await press('Continue');
  await press('Both');
}

test('onboarding with both permissions granted takes speech and the position', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.5, longitude: 12 } });
  const server = await startOnboarding();

  await speak('my name is Anna');
  expect(speech.start).toHaveBeenCalledWith({
    lang: 'en-US',
    interimResults: true,
    requiresOnDeviceRecognition: true,
  });
  await press('Send');
  await answerUpToThePlace();
  await press('Use my location');
  await press('Yes, search there');
  await press(/^25\skm/);

  await waitFor(() => expect(screen).toHavePathname('/seeker/discover'));
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.Low });
  expect(savedProfiles(server)).toMatchObject([
    { firstName: 'Anna', skills: ['forklift'], lat: 51.5, lng: 12, placeLabel: HALLE.label },
  ]);
});

test('onboarding with both permissions denied works by typing', async () => {
  speech.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  const server = await startOnboarding();

  await press(MIC);
  await screen.findByText(/The microphone is not allowed/);
  expect(screen.queryByRole('button', { name: MIC })).toBeNull();
  await type('Anna');
  await answerUpToThePlace();
  await press('Use my location');
  await screen.findByText(/Your location is not shared/);
  await type('06108');
  await press(/^10\skm/);

  await waitFor(() => expect(screen).toHavePathname('/seeker/discover'));
  expect(savedProfiles(server)).toMatchObject([{ lat: HALLE.lat, placeLabel: HALLE.label, radiusKm: 10 }]);
});

test('Retry repeats the very answer for which the recogniser could not be downloaded', async () => {
  const notThere = jest.spyOn(download, 'useRecogniser').mockReturnValue(undefined);
  const load = jest.spyOn(download, 'loadRecogniser');
  await startOnboarding();
  await type('Anna');
  await screen.findByText('Anna');

  load.mockRejectedValueOnce(new Error('No network'));
  await type('forklift');
  await press('Retry');
  await screen.findByRole('button', { name: 'Remove Forklift' });

  load.mockRejectedValueOnce(new Error('No network'));
  await press('Continue');
  await press('Retry');
  expect(await screen.findByRole('checkbox', { name: /Logistics/i, checked: true })).toBeOnTheScreen();
  await screen.unmountAsync();
  notThere.mockRestore();
});

test('the profile editor saves a dictated skill, also without an installed language', async () => {
  speech.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
  speech.getSupportedLocales.mockResolvedValueOnce({ installedLocales: [] });
  const server = await renderApp('/seeker/profile', { as: SEEKER, replies });

  await speak('I know Excel');
  expect(speech.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(false);
  fireEvent(screen.getByDisplayValue('I know Excel'), 'submitEditing');
  await press('Save');

  await screen.findByText('Saved');
  expect(server.inputsOf('PATCH /me/profile')[0].body.skills).toEqual([...SEEKER.profile.skills, 'excel']);
});

test('the profile editor hides a denied microphone, and gives up on a position that never comes', async () => {
  speech.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await renderApp('/seeker/profile', { as: SEEKER, replies });

  await press(/^Change location/);
  await press('Use my location');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(await screen.findByText(/Your location cannot be found/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: MIC })).toBeNull();
});
