import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { layOutChat } from '@/components/testing/lay-out-chat';
import { EMPLOYER, press, renderApp, SEEKER, wait } from '@/components/testing/render-app';
import { CHAT, everyReply, greeting } from '@/components/testing/samples';

jest.mock('expo-calendar', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.5, longitude: 12 } })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ exists: false })),
  File: jest.fn((_directory, uri) => ({ uri, create: () => {}, write: () => {} })),
}));

beforeEach(() => jest.clearAllMocks());

describe('an agreed interview', () => {
  async function saveToCalendar(systemVersion) {
    const interview = { step: 'choice', proposalSeq: 1, time: '2099-05-04T08:00:00.000Z', place: 'Gate 2' };
    const agreed = { ...greeting, id: 'm2', clientId: 'c2', seq: 2, body: 'Agreed', interview };
    const replies = {
      ...everyReply,
      'GET /conversations/:id/messages': { items: [greeting, agreed], hasMore: false },
      'GET /messages/:id/calendar': 'BEGIN:VCALENDAR',
    };
    const server = await renderApp(`/chat/${CHAT}`, { as: SEEKER, replies });
    await layOutChat();
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
    await press('Save to calendar');
    await wait(100);
    return server;
  }

  test("opens in the system's dialog, without a permission or the network", async () => {
    const server = await saveToCalendar('17.0');
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Interview: Robin',
      startDate: new Date('2099-05-04T08:00Z'),
      endDate: new Date('2099-05-04T09:00Z'),
      location: 'Gate 2',
    });
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(server.inputsOf('GET /messages/:id/calendar')).toEqual([]);
  });

  test('is shared as a file on a phone without a calendar', async () => {
    createEventInCalendarAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await saveToCalendar('17.0');
    expect(shareAsync).toHaveBeenCalledWith('interview.ics', { mimeType: 'text/calendar' });
  });

  if (Platform.OS === 'ios') {
    test.each([
      [true, createEventInCalendarAsync, shareAsync],
      [false, shareAsync, createEventInCalendarAsync],
    ])('needs a permission for the dialog on iOS 16 (granted: %s)', async (granted, used, unused) => {
      requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted });
      await saveToCalendar('16.7');
      expect(used).toHaveBeenCalled();
      expect(unused).not.toHaveBeenCalled();
    });
  }
});

test('the position is read only with permission, and only roughly', async () => {
  const replies = { 'POST /places/nearest': { label: '06108 Halle', lat: 51.48, lng: 11.97 } };
  await renderApp('/seeker/profile', { as: SEEKER, replies });
  await press(/^Change location/);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await press('Use my location');
  await screen.findByText(/Your location is not shared/);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
  await press('Use my location');
  await screen.findByText('06108 Halle');
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.Low });
});

test('backing out of the photo picker is no error', async () => {
  await renderApp('/employer/company', { as: EMPLOYER });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose logo');
  await wait(100);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
  expect(screen.queryByText(/cannot open this file/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose logo' })).toBeEnabled();
});
