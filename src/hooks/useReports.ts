import { useCallback } from 'react';
import type { Report } from '../types/api';
import { usePagedList, type PagedList } from './usePagedList';
import { useRuntime } from './useRuntime';

/** Loads the circle's reported messages. Only its organizer may call this. */
export function useReports(circleId: string): PagedList<Report> {
  const { api } = useRuntime();
  return usePagedList(useCallback(cursor => api.listReports(circleId, cursor), [api, circleId]));
}
