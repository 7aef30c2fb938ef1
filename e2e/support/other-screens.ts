/** They download once the first screen has been quiet for a second, the chat last. */
export const otherScreensLoaded = (page) =>
  page.waitForFunction(() => performance.getEntries().some(({ name }) => name.includes('/ChatScreen-')));
