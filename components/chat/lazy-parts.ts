import { screensChunk } from '@/components/navigation/screens-chunk';

// These hold forms or parts of other screens, so a direct import from the chat would pull them into the first load.

export const NextStep = screensChunk.component(
  (screens) => screens.NextStep,
  () => null,
  { canWait: true },
);

export const ChatMenuSheet = screensChunk.component(
  (screens) => screens.ChatMenuSheet,
  () => null,
);
