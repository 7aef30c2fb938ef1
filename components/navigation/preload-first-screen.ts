import { Platform } from 'react-native';
import { chatChunk } from './chat-chunk';
import { screensChunk } from './screens-chunk';

const IN_THE_FIRST_LOAD = ['/', '/welcome', '/seeker/discover'];

/** A link's screen downloads while the app starts and asks for the account, and not after that. */
export function preloadFirstScreen(): void {
  if (Platform.OS !== 'web' || IN_THE_FIRST_LOAD.includes(location.pathname)) return;
  void (location.pathname.startsWith('/chat/') ? chatChunk : screensChunk).preload();
}
