import { act, renderHook } from '@testing-library/react-native';
import { createDeferred } from '../../test/fakes/fakeServer';
import { ApiError } from '../services/ApiError';
import { usePagedList } from './usePagedList';

const PAGES = {
  first: { items: [1, 2], nextCursor: 'second' },
  second: { items: [3], nextCursor: 'third' },
  third: { items: [4] },
};

async function renderPagedList() {
  const fetchPage = jest.fn(async (cursor = 'first') => PAGES[cursor]);
  const { result } = renderHook(() => usePagedList(fetchPage));
  await act(async () => {});
  const callMethod = name =>
    act(async () => {
      result.current[name]();
    });
  return { result, fetchPage, callMethod };
}

test('loads the first page on mount', async () => {
  const { result } = await renderPagedList();

  expect(result.current).toMatchObject({ items: [1, 2], isLoading: false, hasMore: true });
});

test('appends pages until there is no next cursor', async () => {
  const { result, callMethod } = await renderPagedList();

  await callMethod('loadMore');
  await callMethod('loadMore');
  await callMethod('loadMore');

  expect(result.current).toMatchObject({ items: [1, 2, 3, 4], hasMore: false });
});

test('keeps the loaded items when the next page fails', async () => {
  const { result, fetchPage, callMethod } = await renderPagedList();
  fetchPage.mockRejectedValueOnce(new ApiError(null));

  await callMethod('loadMore');

  expect(result.current).toMatchObject({ items: [1, 2], errorMessage: 'No connection, try again' });
});

test('retries a failed page on reload', async () => {
  const { result, fetchPage, callMethod } = await renderPagedList();
  fetchPage.mockRejectedValueOnce(new ApiError(null));
  await callMethod('loadMore');

  await callMethod('reload');

  expect(result.current).toMatchObject({ items: [1, 2, 3], errorMessage: undefined });
});

test('discards a response that a later reload has overtaken', async () => {
  const { result, fetchPage, callMethod } = await renderPagedList();
  const stalePage = createDeferred();
  fetchPage.mockReturnValueOnce(stalePage.promise);
  await callMethod('reload');
  await callMethod('reload');

  await act(async () => stalePage.resolve({ items: [9] }));

  expect(result.current.items).toEqual([1, 2]);
});
