import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { Banner } from '../../../components/Banner/Banner';
import { useNow } from '../../../hooks/useNow';
import type { OwnPlanDetails } from '../../../redux/selectors/planDetails';
import { listAvoidableOverlaps, type PlanOverlap } from '../../../utils/daySchedule';
import { MINUTE_MS } from '../../../utils/duration';
import { FindTimeSheet } from './FindTimeSheet';

/** Names the day's first overlap that moving a plan can still avoid. */
export function OverlapBanner({ overlaps }: { overlaps: PlanOverlap[] }) {
  const avoidableOverlaps = listAvoidableOverlaps(overlaps, useNow(MINUTE_MS));
  const [planToMove, setPlanToMove] = useState<OwnPlanDetails>();
  const overlap = avoidableOverlaps.at(0);
  const suffix = avoidableOverlaps.length > 1 ? `, plus ${avoidableOverlaps.length - 1} more` : '';
  return (
    <>
      {overlap && (
        <Banner
          tone="warning"
          icon={Zap}
          message={`${overlap.own.plan.dog.name} and ${overlap.neighbors[0].plan.dog.name} overlap${suffix}`}
          action={{ label: 'Find a time', onPress: () => setPlanToMove(overlap.own.plan) }}
        />
      )}
      {planToMove && <FindTimeSheet plan={planToMove} onClose={() => setPlanToMove(undefined)} />}
    </>
  );
}
