import { Platform } from 'react-native';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { END_PADDING } from './row-positions';
import { THREAD_COLUMN } from './thread-column';

const LINE = 48;
export const NEAR_THE_END = 80;
export const ROWS_AT_FIRST = 16;

/** A browser would scroll the flipped list against the direction of the key. */
function scrollByKey(event: KeyboardEvent): void {
  const list = event.currentTarget as HTMLElement;
  const page = list.clientHeight - LINE;
  const all = list.scrollHeight;
  const distance = { ArrowUp: LINE, ArrowDown: -LINE, PageUp: page, PageDown: -page, Home: all, End: -all }[
    event.key
  ];
  if (!distance) return;
  event.preventDefault();
  list.scrollTop += distance;
}

/** The list is upside down: it starts with the newest message, and its footer is at the top. */
export const LIST_PROPS = {
  ...scrollDefaults,
  ...(Platform.OS === 'web' && { onKeyDown: scrollByKey }),
  style: [{ flex: 1 }, scrollDefaults.style],
  contentContainerStyle: [THREAD_COLUMN, { flexGrow: 1, paddingTop: END_PADDING }],
  ListFooterComponentStyle: { flexGrow: 1 },
  ListEmptyComponent: null,
  windowSize: 2,
  onEndReachedThreshold: 1,
  maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_THE_END },
};
