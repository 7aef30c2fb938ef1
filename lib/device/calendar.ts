import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';

interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
}

/** Opens the system's dialog for a new event, which the user saves or not. False if it cannot be opened. */
export async function offerCalendarEvent(event: CalendarEvent): Promise<boolean> {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return false;
  // An Android phone may have no calendar app.
  return createEventInCalendarAsync(event).then(
    () => true,
    () => false,
  );
}
