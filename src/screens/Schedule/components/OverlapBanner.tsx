import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { Banner } from '../../../components/Banner/Banner';
import { useNow } from '../../../hooks/useNow';
import type { OwnPlanDetails } from '../../../redux/selectors/plans';
import { listAvoidableOverlaps, type PlanOverlap } from '../../../utils/daySchedule';
import { MINUTE_MS } from '../../../utils/duration';
import { summarizeDogNames } from '../../../utils/planText';
import { FindTimeSheet } from './FindTimeSheet';

/** Longer names wrap to so many lines that they push the timeline off a small screen. */
const MAX_NAMES_LENGTH = 28;

function describeOverlaps(overlaps: PlanOverlap[]): string {
  if (overlaps.length > 1) {
    return `${overlaps.length} plans overlap`;
  }
  const [{ own, neighbors }] = overlaps;
  const names = summarizeDogNames([own, ...neighbors].map(({ plan }) => plan));
  return names.length > MAX_NAMES_LENGTH ? '1 plan overlaps' : `${names} overlap`;
}

/** Offers to move the day's first plan whose overlap can still be avoided. */
export function OverlapBanner({ overlaps }: { overlaps: PlanOverlap[] }) {
  const avoidableOverlaps = listAvoidableOverlaps(overlaps, useNow(MINUTE_MS));
  const [planToMove, setPlanToMove] = useState<OwnPlanDetails>();
  const overlap = avoidableOverlaps.at(0);
  return (
    <>
      {overlap && (
        <Banner
          tone="warning"
          icon={Zap}
          message={describeOverlaps(avoidableOverlaps)}
          action={{ label: 'Find a time', onPress: () => setPlanToMove(overlap.own.plan) }}
        />
      )}
      {planToMove && <FindTimeSheet plan={planToMove} onClose={() => setPlanToMove(undefined)} />}
    </>
  );
}
