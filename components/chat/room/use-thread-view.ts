import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent, NativeScrollEvent } from 'react-native';
import type { Conversation, Message } from '@/domain/types/chat';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { END_PADDING, NEAR_THE_END, ROWS_AT_FIRST } from './list-props';

interface Row {
  _id: string | number;
  entry: ChatEntry;
}

interface Shown {
  conversation: Conversation;
  /** Undefined until the first unread one is among them. */
  messages: Message[] | undefined;
  /** Newest first. */
  rows: Row[];
  inView: boolean;
}

interface ThreadView {
  /** The highest `seq` that has been on screen while somebody could see it. */
  seenUpTo: number;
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
    onViewableItemsChanged: (change: { viewableItems: { item: Row }[] }) => void;
  };
}

/** Follows which messages the reader has seen, and takes them to where the unseen ones begin. */
export function useThreadView(
  list: RefObject<Pick<FlatList, 'scrollToOffset'> | null>,
  { conversation: { counterpart, readUpTo }, messages, rows, inView }: Shown,
): ThreadView {
  const [onScreen, setOnScreen] = useState<number[]>([]);
  const [scrolledAway, setScrolledAway] = useState(false);
  const [seenUpTo, setSeenUpTo] = useState(0);
  const [hadUnseen, setHadUnseen] = useState<boolean>();
  const [newFrom, setNewFrom] = useState<number>();
  // The message that the list is on its way to. What it shows until then does not count as seen.
  const [target, setTarget] = useState<number>();

  const unseen = (messages ?? []).filter(
    ({ seq, senderId }) => senderId === counterpart.userId && seq > readUpTo && seq > seenUpTo,
  );
  const firstUnseen = unseen[0]?.seq;
  const lastOnScreen = Math.max(0, ...onScreen);

  if (messages && hadUnseen !== unseen.length > 0) {
    setHadUnseen(unseen.length > 0);
    const watchedItArrive = hadUnseen === false && unseen.length === 1 && inView && !scrolledAway;
    if (firstUnseen && !watchedItArrive) {
      setNewFrom(firstUnseen);
      if (!scrolledAway) setTarget(firstUnseen);
    }
  } else if (messages && inView) {
    if (target && onScreen.includes(target)) setTarget(undefined);
    if (!target && lastOnScreen > seenUpTo) setSeenUpTo(lastOnScreen);
  }

  // The list's own scrollToIndex relies on rows' positions, which a browser does not report again when they shift.
  const sizes = useRef({ list: 0, rows: new Map<Row['_id'], number>() });
  const rowsToPass = useRef<Row[]>([]);
  const approachTarget = useCallback(() => {
    const heights = rowsToPass.current.flatMap(({ _id }) => sizes.current.rows.get(_id) ?? []);
    if (!sizes.current.list || heights.length === 0 || heights.length < rowsToPass.current.length) return;
    const targetTop = heights.reduce((sum, height) => sum + height, END_PADDING);
    list.current?.scrollToOffset({ offset: Math.max(0, targetTop - sizes.current.list), animated: false });
  }, [list]);

  const countToPass = target ? rows.findIndex(({ entry }) => entry.seq === target) + 1 : 0;
  useEffect(() => {
    rowsToPass.current = rows.slice(0, countToPass);
    approachTarget();
  }, [rows, countToPass, approachTarget]);

  return {
    seenUpTo,
    unseenCount: unseen.length,
    newFrom,
    scrolledAway,
    showUnseen: () => setTarget(firstUnseen),
    showLatest: useCallback(() => {
      setTarget(undefined);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [list]),
    onRowHeight: useCallback(
      (rowKey, height) => {
        sizes.current.rows.set(rowKey, height);
        approachTarget();
      },
      [approachTarget],
    ),
    listProps: {
      initialNumToRender: Math.max(ROWS_AT_FIRST, countToPass),
      onLayout: ({ nativeEvent }) => {
        sizes.current.list = nativeEvent.layout.height;
        approachTarget();
      },
      onScroll: ({ contentOffset }) => setScrolledAway(contentOffset.y > NEAR_THE_END),
      onViewableItemsChanged: useCallback(
        ({ viewableItems }) => setOnScreen(viewableItems.flatMap(({ item }) => item.entry.seq ?? [])),
        [],
      ),
    },
  };
}
