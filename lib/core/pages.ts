import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@/domain/types/list';
import { queryClient } from './query-client';

export type Pages<Item> = InfiniteData<Page<Item>>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Pages<Item>>;

interface PagedOptions<Item> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | null }) => Promise<Page<Item>>;
  initialPageParam: string | null;
  getNextPageParam: (last: Page<Item>) => string | null;
}

export function pagedOptions<Item>(
  queryKey: QueryKey,
  load: (cursor: string | undefined) => Promise<Page<Item>>,
): PagedOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => load(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  };
}

export function itemsOf<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** Rewrites each loaded page of each list under the key. */
export function patchPages<Item>(
  queryKey: QueryKey,
  patch: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: patch(page.items, index) })),
      },
  );
}

export function patchItem<Item extends { id: string }>(queryKey: QueryKey, change: Item): void {
  patchPages<Item>(queryKey, (items) =>
    items.map((item) => (item.id === change.id ? { ...item, ...change } : item)),
  );
}

export function removeItem(queryKey: QueryKey, id: string): void {
  patchPages<{ id: string }>(queryKey, (items) => items.filter((item) => item.id !== id));
}

export function prependItem(queryKey: QueryKey, item: { id: string }): void {
  removeItem(queryKey, item.id);
  patchPages(queryKey, (items, page) => (page === 0 ? [item, ...items] : items));
}

/** Query options that show a list's copy of an item while the item itself loads, and offline. */
export function fromList<Item extends { id: string }>(
  listKey: QueryKey,
  id: string,
): { initialData: () => Item | undefined; initialDataUpdatedAt: number } {
  return {
    initialData: () => itemsOf(queryClient.getQueryData<Pages<Item>>(listKey)).find((item) => item.id === id),
    initialDataUpdatedAt: 0,
  };
}
