import { onlineManager, QueryClient, QueryClientProvider, useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '@/components/shared/content/Text';
import { PagedList } from './PagedList';

// The list draws further rows on a timer.
jest.useFakeTimers();

function Jobs({ load }) {
  const query = useInfiniteQuery({
    queryKey: ['jobs'],
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  return (
    <PagedList
      query={query}
      keyOf={(job) => job}
      renderItem={(job) => <Text>{job}</Text>}
      empty={<Text>No jobs</Text>}
    />
  );
}

function show(load) {
  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <Jobs load={load} />
    </QueryClientProvider>,
  );
}

const page = (items, nextCursor = null) => ({ items, nextCursor });
const retry = async () => fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

test('a failed load offers Retry and never looks empty', async () => {
  show(jest.fn().mockRejectedValueOnce({ code: 'timeout' }).mockResolvedValue(page([])));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.queryByText('No jobs')).toBeNull();

  await retry();
  expect(await screen.findByText('No jobs')).toBeOnTheScreen();
});

test('offline with nothing cached, it says so and loads on reconnect', async () => {
  onlineManager.setOnline(false);
  show(async () => page(['Cook']));
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));
  expect(await screen.findByText('Cook')).toBeOnTheScreen();
});

test('a failed next page keeps the rows, and Retry adds each new one once', async () => {
  const load = jest
    .fn()
    .mockResolvedValueOnce(page(['Cook'], 'next'))
    .mockRejectedValueOnce({ code: 'internal' })
    .mockResolvedValueOnce(page(['Cook', 'Driver']));
  show(load);

  fireEvent(await screen.findByText('Cook'), 'endReached');
  expect(await screen.findByText(/on our side/)).toBeOnTheScreen();
  expect(screen.getByText('Cook')).toBeOnTheScreen();

  await retry();
  expect(await screen.findByText('Driver')).toBeOnTheScreen();
  expect(screen.getAllByText('Cook')).toHaveLength(1);
  expect(load.mock.calls).toEqual([[null], ['next'], ['next']]);
});
