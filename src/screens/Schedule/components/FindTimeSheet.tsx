import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { Banner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { PlanOverlapCard } from '../../../components/PlanOverlapCard/PlanOverlapCard';
import { Sheet } from '../../../components/Sheet/Sheet';
import { showToast } from '../../../components/Toast/showToast';
import { usePlanOverlaps } from '../../../hooks/usePlanOverlaps';
import { usePlatform } from '../../../hooks/usePlatform';
import { useWrite } from '../../../hooks/useWrite';
import type { OwnPlanDetails } from '../../../redux/selectors/plans';
import { describeTiming } from '../../../utils/planText';
import { formatWallClockTime } from '../../../utils/timeFormat';

interface FindTimeSheetProps {
  plan: OwnPlanDetails;
  onClose(): void;
}

/** Moves plan to a clear start time in one press. It is open while mounted. */
export function FindTimeSheet({ plan, onClose }: FindTimeSheetProps) {
  const navigation = useNavigation();
  const { locale, haptics } = usePlatform();
  const uses24HourClock = locale.uses24HourClock();
  const { runWrite, isBusy, errorMessage } = useWrite();
  const [selectedTime, setSelectedTime] = useState<string>();
  const draft = useMemo(() => ({ ...plan, dogIds: [plan.dogId] }), [plan]);
  const overlaps = usePlanOverlaps(draft);

  async function movePlan(startTime: string) {
    setSelectedTime(startTime);
    const result = await runWrite(api => api.updatePlan(plan.id, { startTime }));
    if (result.ok) {
      onClose();
      haptics.triggerFeedback('success');
      showToast(`Moved ${plan.dog.name} to ${formatWallClockTime(startTime, uses24HourClock)}`);
    }
  }

  function editPlan() {
    onClose();
    navigation.navigate('PlanEditor', { planId: plan.id });
  }

  return (
    <Sheet
      title="Find a time"
      message={`${plan.dog.name} goes out ${describeTiming(plan, uses24HourClock)}. Choose a new start to move the plan.`}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Edit the plan" variant="outline" onPress={editPlan} />
        </>
      }
    >
      <PlanOverlapCard
        {...overlaps}
        draft={draft}
        busyTime={isBusy ? selectedTime : undefined}
        onSelectTime={movePlan}
      />
      {overlaps.overlappingPlans.length === 0 && (
        <Banner tone="primary" icon={CircleCheck} message="This plan no longer overlaps" />
      )}
    </Sheet>
  );
}
