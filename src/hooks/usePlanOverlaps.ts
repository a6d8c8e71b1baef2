import { useMemo } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectNeighborPlanDetails, type NeighborPlanDetails } from '../redux/selectors/plans';
import { MINUTE_MS } from '../utils/duration';
import { findNearestClearTimes, findOverlappingPlans, type PlanDraft } from '../utils/planOverlaps';
import { useNow } from './useNow';

export interface PlanOverlaps {
  overlappingPlans: NeighborPlanDetails[];
  /** Empty when no plan overlaps. */
  clearTimes: string[];
}

/** Checks draft against the neighbors' plans. Pass a memoized draft. */
export function usePlanOverlaps(draft: PlanDraft): PlanOverlaps {
  const neighborPlans = useAppSelector(selectNeighborPlanDetails);
  const nowMs = useNow(MINUTE_MS);
  return useMemo(() => {
    const overlappingPlans = findOverlappingPlans(draft, neighborPlans, nowMs);
    const clearTimes =
      overlappingPlans.length > 0 ? findNearestClearTimes(draft, neighborPlans, nowMs) : [];
    return { overlappingPlans, clearTimes };
  }, [draft, neighborPlans, nowMs]);
}
