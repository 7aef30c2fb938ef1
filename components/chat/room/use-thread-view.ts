import { useCallback, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';
import type { Conversation, Message } from '@/domain/types/chat';
import { unreadAmong } from '@/lib/features/chat/reading';
import { NEAR_THE_END } from './list-props';
import { END_PADDING } from './row-positions';
import { type ListRef, type Row, useThreadGeometry } from './use-thread-geometry';

interface Shown {
  conversation: Conversation;
  /** Undefined until the first unread one is among them. */
  messages: Message[] | undefined;
  /** Newest first. */
  rows: Row[];
  inView: boolean;
}

interface ThreadView {
  /** The other side's last message that has been on screen while somebody could see it. */
  seenUpTo: number;
  /** Those below the screen. At the thread's end there are none, however late the list comes to rest. */
  unseenCount: number;
  /** The `seq` above which the "New messages" line is drawn. */
  newFrom: number | undefined;
  scrolledAway: boolean;
  showUnseen: () => void;
  showLatest: () => void;
  onRowHeight: (rowKey: Row['_id'], height: number) => void;
  listProps: {
    initialNumToRender: number;
    onLayout: (event: LayoutChangeEvent) => void;
    onScroll: (event: NativeScrollEvent) => void;
  };
}

/** Follows which messages the reader has seen, and takes them to where the unseen ones begin. */
export function useThreadView(list: ListRef, { conversation, messages, rows, inView }: Shown): ThreadView {
  const [scrolledAway, setScrolledAway] = useState(false);
  const [atTheEnd, setAtTheEnd] = useState(true);
  const [seenUpTo, setSeenUpTo] = useState(0);
  const [hadUnseen, setHadUnseen] = useState<boolean>();
  const [newFrom, setNewFrom] = useState<number>();
  // The message that the list is on its way to. What it shows until then does not count as seen.
  const [target, setTarget] = useState<number>();
  const { rest, ...geometry } = useThreadGeometry(list, rows, target);

  const unseen = unreadAmong(messages ?? [], conversation).filter(({ seq }) => seq > seenUpTo);
  const firstUnseen = unseen[0]?.seq;
  const hasUnseen = unseen.length > 0;

  if (messages && hasUnseen !== hadUnseen) {
    setHadUnseen(hasUnseen);
    const watchedItArrive = hadUnseen === false && unseen.length === 1 && inView && !scrolledAway;
    if (hasUnseen && !watchedItArrive) {
      setNewFrom(firstUnseen);
      if (!scrolledAway) setTarget(firstUnseen);
    }
  } else if (messages && inView && rest.target === target) {
    if (target) setTarget(undefined);
    if (rest.lastSeq > seenUpTo) setSeenUpTo(rest.lastSeq);
  }

  return {
    seenUpTo,
    unseenCount: atTheEnd || target ? 0 : unseen.length,
    newFrom,
    scrolledAway,
    showUnseen: () => setTarget(firstUnseen),
    showLatest: useCallback(() => {
      setTarget(undefined);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [list]),
    onRowHeight: geometry.onRowHeight,
    listProps: {
      initialNumToRender: geometry.rowsToRender,
      onLayout: ({ nativeEvent }) => geometry.onListHeight(nativeEvent.layout.height),
      onScroll: ({ contentOffset }) => {
        geometry.onOffset(contentOffset.y);
        setScrolledAway(contentOffset.y > NEAR_THE_END);
        setAtTheEnd(contentOffset.y <= END_PADDING);
      },
    },
  };
}
