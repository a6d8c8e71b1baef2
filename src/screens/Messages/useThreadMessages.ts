import { useCallback, useEffect, useMemo } from 'react';
import { MAX_SNAPSHOT_MESSAGES_PER_CIRCLE } from '../../constants/limits';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../redux/hooks';
import { selectCircleMessages } from '../../redux/selectors/messages';
import type { Message, MessagePage } from '../../types/api';
import { mergeMessages } from '../../utils/messageThread';

function toFirstPage(items: Message[]): MessagePage {
  const isFull = items.length >= MAX_SNAPSHOT_MESSAGES_PER_CIRCLE;
  return { items, nextCursor: isFull ? items.at(-1)?.cursor : undefined };
}

/** Returns the thread, newest first. Its first page is the snapshot's; older pages are fetched. */
export function useThreadMessages(circleId: string): PagedList<Message> & { items: Message[] } {
  const { api } = useRuntime();
  const latestMessages = useAppSelector(state => selectCircleMessages(state, circleId));
  const syncCursor = useAppSelector(state => state.snapshot.cursor);
  const fetchPage = useCallback(
    async (cursor?: string) =>
      cursor ? api.listMessages(circleId, cursor) : toFirstPage(latestMessages),
    [api, circleId, latestMessages],
  );
  const pagedList = usePagedList(fetchPage);
  const { items: loadedMessages, reload } = pagedList;

  // Hiding or deleting a message on an older page changes syncCursor, but not latestMessages.
  useEffect(() => {
    reload();
  }, [reload, syncCursor]);

  const items = useMemo(
    () => mergeMessages(latestMessages, loadedMessages ?? []),
    [latestMessages, loadedMessages],
  );
  return { ...pagedList, items };
}
