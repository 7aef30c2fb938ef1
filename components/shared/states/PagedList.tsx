import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useColumnStyle } from '@/components/shared/layout/Column';
import { scrollDefaults } from '@/components/shared/layout/scroll-defaults';
import { useBottomInset } from '@/components/shared/layout/use-bottom-inset';
import { useIsWide } from '@/components/shared/layout/use-is-wide';
import { colors } from '@/components/shared/theme/colors';
import type { Page } from '@/domain/types/list';
import { ErrorNotice } from './ErrorNotice';
import { type Loadable, QueryState } from './QueryState';

interface PagedQuery<Item> extends Loadable<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
  /** `cards` are spaced, a `grid` of them has two columns on wide screens, and `rows` touch each other and the edges. */
  layout?: 'cards' | 'grid' | 'rows';
  /** Leaves room under the last item for a floating button. */
  underFloatingButton?: boolean;
  /** Hears which items are on screen. It must be the same function in every render. */
  onInView?: (items: Item[]) => void;
}

const SPACED = { padding: 16, gap: 12 };
const FLOATING_BUTTON_ROOM = 96;
const IN_VIEW = { viewAreaCoveragePercentThreshold: 20 };

export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  header,
  skeleton,
  layout = 'cards',
  underFloatingButton,
  onInView,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const columns = useIsWide() && layout === 'grid' ? 2 : 1;
  const columnStyle = useColumnStyle();
  const paddingBottom = useBottomInset() + (underFloatingButton ? FLOATING_BUTTON_ROOM : SPACED.padding);
  const [pulled, setPulled] = useState(false);
  // The list reports its end only once, maybe during a refresh, so the wish is kept until the query is free.
  const [pagesWanted, setPagesWanted] = useState(1);
  const { data, hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = query;
  const pageCount = data?.pages.length ?? 0;
  const needsPage =
    pagesWanted === pageCount + 1 && hasNextPage && fetchStatus === 'idle' && !isFetchNextPageError;

  useEffect(() => {
    if (needsPage) void fetchNextPage();
  }, [needsPage, fetchNextPage]);

  const reportInView = useCallback(
    ({ viewableItems }: { viewableItems: { item: Item }[] }) =>
      onInView?.(viewableItems.map(({ item }) => item)),
    [onInView],
  );

  const refresh = (): void => {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  };

  const footer = query.isFetchingNextPage ? (
    <ActivityIndicator aria-label={t('loading')} color={colors.action} className="p-4" />
  ) : (
    <ErrorNotice error={isFetchNextPageError && query.error} onRetry={() => void fetchNextPage()} />
  );

  return (
    <QueryState query={query} skeleton={skeleton}>
      {({ pages }) => (
        <FlatList
          {...scrollDefaults}
          key={columns}
          // An item that moved between two requests arrives on both pages.
          data={[...new Map(pages.flatMap(({ items }) => items).map((item) => [keyOf(item), item])).values()]}
          keyExtractor={keyOf}
          renderItem={({ item }) =>
            columns > 1 ? <View className="w-1/2 px-1.5">{renderItem(item)}</View> : renderItem(item)
          }
          numColumns={columns}
          columnWrapperStyle={columns > 1 ? { marginHorizontal: -SPACED.gap / 2 } : undefined}
          contentContainerStyle={[columnStyle, layout !== 'rows' && SPACED, { flexGrow: 1, paddingBottom }]}
          ListHeaderComponent={header}
          ListEmptyComponent={hasNextPage ? undefined : empty}
          ListFooterComponent={footer}
          viewabilityConfig={IN_VIEW}
          onViewableItemsChanged={reportInView}
          onEndReached={() => setPagesWanted(pageCount + 1)}
          refreshing={pulled && fetchStatus === 'fetching'}
          onRefresh={refresh}
        />
      )}
    </QueryState>
  );
}
