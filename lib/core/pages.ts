import type { InfiniteData, QueryClient, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@/domain/types/list';

export type Pages<Item> = InfiniteData<Page<Item>>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Pages<Item>>;

interface PagedOptions<Item> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | null; client: QueryClient }) => Promise<Page<Item>>;
  initialPageParam: string | null;
  getNextPageParam: (last: Page<Item>) => string | null;
}

export function pagedOptions<Item>(
  queryKey: QueryKey,
  load: (cursor: string | undefined, client: QueryClient) => Promise<Page<Item>>,
): PagedOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam, client }) => load(pageParam ?? undefined, client),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  };
}

export function itemsOf<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** Rewrites each loaded page of each list under the key. */
export function patchPages<Item>(
  client: QueryClient,
  queryKey: QueryKey,
  patch: (items: Item[], pageIndex: number) => Item[],
): void {
  client.setQueriesData<Pages<Item>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: patch(page.items, index) })),
      },
  );
}

export function patchItem<Item extends { id: string }>(
  client: QueryClient,
  queryKey: QueryKey,
  change: Item,
): void {
  patchPages<Item>(client, queryKey, (items) =>
    items.map((item) => (item.id === change.id ? { ...item, ...change } : item)),
  );
}

export function removeItem(client: QueryClient, queryKey: QueryKey, id: string): void {
  patchPages<{ id: string }>(client, queryKey, (items) => items.filter((item) => item.id !== id));
}

export function prependItem(client: QueryClient, queryKey: QueryKey, item: { id: string }): void {
  removeItem(client, queryKey, item.id);
  patchPages(client, queryKey, (items, page) => (page === 0 ? [item, ...items] : items));
}

/** Query options that show a list's copy of an item while the item itself loads, and offline. */
export function fromList<Item extends { id: string }>(
  client: QueryClient,
  listKey: QueryKey,
  id: string,
): { initialData: () => Item | undefined; initialDataUpdatedAt: number } {
  return {
    initialData: () => itemsOf(client.getQueryData<Pages<Item>>(listKey)).find((item) => item.id === id),
    initialDataUpdatedAt: 0,
  };
}
