import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../services/errorMessages';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** The concatenation of the first pageCount pages. */
interface LoadedPages<Item> extends Page<Item> {
  pageCount: number;
}

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. Kept during a reload and after a failure. */
  items: Item[] | undefined;
  isLoading: boolean;
  /** The sentence for the last failure, until the next request starts. */
  errorMessage: string | undefined;
  hasMore: boolean;
  /** Appends the next page. Does nothing while loading or after a failure, so it suits onEndReached. */
  loadMore(): void;
  /** Refetches every requested page, which also retries a failed one. Never rejects. */
  reload(): Promise<void>;
}

const NO_PAGES: LoadedPages<never> = { items: [], pageCount: 0 };

/** Loads a cursor-paged list. Memoize fetchPage: the list reloads whenever it changes. */
export function usePagedList<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): PagedList<Item> {
  const [loadedPages, setLoadedPages] = useState<LoadedPages<Item>>();
  const [isLoading, setIsLoading] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string>();
  const requestedPageCount = useRef(1);
  const latestLoadId = useRef(0);

  const loadPagesAfter = useCallback(
    async (initialPages: LoadedPages<Item>) => {
      const loadId = ++latestLoadId.current;
      const isStale = () => loadId !== latestLoadId.current;
      setIsLoading(true);
      setErrorMessage(undefined);
      try {
        let pages = initialPages;
        do {
          const { items, nextCursor } = await fetchPage(pages.nextCursor);
          if (isStale()) {
            return;
          }
          pages = { items: [...pages.items, ...items], nextCursor, pageCount: pages.pageCount + 1 };
        } while (pages.nextCursor && pages.pageCount < requestedPageCount.current);
        setLoadedPages(pages);
      } catch (error) {
        if (isStale()) {
          return;
        }
        setErrorMessage(getErrorMessage(error));
      }
      setIsLoading(false);
    },
    [fetchPage],
  );

  const reload = useCallback(() => loadPagesAfter(NO_PAGES), [loadPagesAfter]);

  useEffect(() => {
    reload();
  }, [reload]);

  function loadMore() {
    if (loadedPages?.nextCursor && !isLoading && !errorMessage) {
      requestedPageCount.current = loadedPages.pageCount + 1;
      loadPagesAfter(loadedPages);
    }
  }

  return {
    items: loadedPages?.items,
    isLoading,
    errorMessage,
    hasMore: Boolean(loadedPages?.nextCursor),
    loadMore,
    reload,
  };
}
