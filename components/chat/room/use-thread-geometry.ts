import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { ChatEntry } from '@/lib/features/chat/timeline';
import { ROWS_AT_FIRST } from './list-props';
import { newestInSight, offsetShowingTopOf } from './row-positions';

export interface Row {
  _id: string | number;
  entry: ChatEntry;
}

export type ListRef = RefObject<Pick<FlatList, 'scrollToOffset'> | null>;

/** What the list showed when it last came to rest. */
interface Rest {
  /** Of the other side's newest message that is on screen or above it. */
  lastSeq: number;
  /** The target that it had been brought to. */
  target?: number;
}

interface Geometry {
  rest: Rest;
  rowsToRender: number;
  onRowHeight: (rowKey: Row['_id'], height: number) => void;
  onListHeight: (height: number) => void;
  onOffset: (offset: number) => void;
}

// A new row's height and the offset that makes up for it are reported one after the other.
const REST_AFTER_MS = 150;

/**
 * Holds the message with the `target` seq at the top of the screen, and tells what is on it. It adds up heights, since
 * the list's own viewability and scrollToIndex use positions, which a browser does not report again when rows shift.
 */
export function useThreadGeometry(list: ListRef, rows: Row[], target: number | undefined): Geometry {
  const [rest, setRest] = useState<Rest>({ lastSeq: 0 });
  const targetIndex = target ? rows.findIndex(({ entry }) => entry.seq === target) : -1;
  const known = useRef({ rows, target, targetIndex, listHeight: 0, offset: 0 });
  const rowHeights = useRef(new Map<Row['_id'], number>());
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const update = useCallback(
    (change: Partial<typeof known.current>) => {
      const now = Object.assign(known.current, change);
      const heights = (): (number | undefined)[] => now.rows.map(({ _id }) => rowHeights.current.get(_id));
      clearTimeout(restTimer.current);
      if (!now.listHeight) return;
      if (now.targetIndex >= 0) {
        const offset = offsetShowingTopOf(now.targetIndex, heights(), now.listHeight);
        if (offset === undefined) return;
        if (change.offset === undefined) {
          now.offset = offset;
          list.current?.scrollToOffset({ offset, animated: false });
        }
      }
      restTimer.current = setTimeout(() => {
        const inSight = now.rows.slice(newestInSight(heights(), now.offset, now.listHeight));
        const lastSeq = inSight.find(({ entry }) => !entry.delivery)?.entry.seq ?? 0;
        setRest((before) =>
          before.lastSeq === lastSeq && before.target === now.target
            ? before
            : { lastSeq, target: now.target },
        );
      }, REST_AFTER_MS);
    },
    [list],
  );

  useEffect(() => {
    update({ rows, target, targetIndex });
    return () => clearTimeout(restTimer.current);
  }, [rows, target, targetIndex, update]);

  return {
    rest,
    rowsToRender: Math.max(ROWS_AT_FIRST, targetIndex + 1),
    onRowHeight: useCallback(
      (rowKey, height) => {
        rowHeights.current.set(rowKey, height);
        update({});
      },
      [update],
    ),
    onListHeight: (listHeight) => update({ listHeight }),
    onOffset: (offset) => update({ offset }),
  };
}
