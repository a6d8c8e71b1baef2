import { useMemo } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectHouseholdTimeZone } from '../../redux/selectors/household';
import { selectNeighborPlanDetails, selectOwnPlanDetails } from '../../redux/selectors/plans';
import { buildDaySchedule } from '../../utils/daySchedule';
import { getDayInterval } from '../../utils/timeZone';

export function useDaySchedule(date: string) {
  const timeZone = useAppSelector(selectHouseholdTimeZone);
  const ownPlans = useAppSelector(selectOwnPlanDetails);
  const neighborPlans = useAppSelector(selectNeighborPlanDetails);
  return useMemo(
    () => buildDaySchedule(ownPlans, neighborPlans, getDayInterval(date, timeZone)),
    [ownPlans, neighborPlans, date, timeZone],
  );
}
