/** A browser has no such dialog. */
export async function offerCalendarEvent(): Promise<boolean> {
  return false;
}
