import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { useDiscardGuard } from '../../../components/DiscardGuard/useDiscardGuard';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { StackHeader } from '../../../components/Header/StackHeader';
import { HomeTimeBanner } from '../../../components/HomeTimeBanner/HomeTimeBanner';
import { OfflineBanner } from '../../../components/OfflineBanner/OfflineBanner';
import { PlanOverlapCard } from '../../../components/PlanOverlapCard/PlanOverlapCard';
import { Screen } from '../../../components/Screen/Screen';
import { showToast } from '../../../components/Toast/showToast';
import { usePlanOverlaps } from '../../../hooks/usePlanOverlaps';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAppSelector } from '../../../redux/hooks';
import { selectActiveDogs, selectHouseholdTimeZone } from '../../../redux/selectors/household';
import type { OwnPlanDetails } from '../../../redux/selectors/plans';
import { describeTiming, summarizeDogNames } from '../../../utils/planText';
import type { WallClock } from '../../../utils/timeZone';
import { getTimingFields, validateStart, type PlanFormValues } from '../planForm';
import { deletePlanIfPresent } from '../planWrites';
import { useSavePlan } from '../useSavePlan';
import { DogChooser } from './DogChooser';
import { ReminderNote } from './ReminderNote';
import { TimingRows } from './TimingRows';

interface PlanFormProps {
  mode: 'create' | 'edit';
  /** In edit mode, undefined once the plan has been deleted. */
  savedPlan?: OwnPlanDetails;
  defaultValues: PlanFormValues;
  /** In the household's time zone. */
  now: WallClock;
}

export function PlanForm({ mode, savedPlan, defaultValues, now }: PlanFormProps) {
  const { haptics, locale } = usePlatform();
  const dogs = useAppSelector(selectActiveDogs);
  const timeZone = useAppSelector(selectHouseholdTimeZone);
  const { control, watch, setValue, formState } = useForm({ defaultValues });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);
  const { savePlan, isBusy, errorMessage } = useSavePlan(savedPlan?.id);
  const [overlappingNames, setOverlappingNames] = useState<string>();
  const [planToDelete, setPlanToDelete] = useState<OwnPlanDetails>();
  const [isLeaving, setIsLeaving] = useState(false);

  const { dogIds, startTime, durationMin, repeat, date } = watch();
  const timing = useMemo(
    () => getTimingFields({ startTime, durationMin, repeat, date }),
    [startTime, durationMin, repeat, date],
  );
  const draft = useMemo(() => ({ ...timing, dogIds, timeZone }), [timing, dogIds, timeZone]);
  const overlaps = usePlanOverlaps(draft);
  const selectedDogs = dogs.filter(dog => dogIds.includes(dog.id));
  // Derived on each render, because the clock or a sync can invalidate unchanged values.
  const validationMessage =
    selectedDogs.length === 0
      ? 'Choose a dog for this plan.'
      : validateStart(timing, savedPlan, now);
  const isDeletedElsewhere = mode === 'edit' && !savedPlan && !planToDelete && !isLeaving;

  function finishEditing(toastText: string) {
    setIsLeaving(true);
    haptics.triggerFeedback('success');
    showToast(toastText);
    leaveScreen();
  }

  async function saveAndLeave() {
    if (await savePlan(selectedDogs, timing)) {
      finishEditing(`Saved for ${describeTiming(draft, locale.uses24HourClock())}`);
    }
  }

  function handleSavePress() {
    if (overlaps.overlappingPlans.length > 0) {
      haptics.triggerFeedback('warning');
      setOverlappingNames(summarizeDogNames(overlaps.overlappingPlans));
    } else {
      saveAndLeave();
    }
  }

  const footer = (
    <>
      <ErrorBanner message={validationMessage ?? errorMessage} />
      <Button
        label="Save plan"
        isBusy={isBusy}
        disabled={validationMessage !== undefined}
        onPress={handleSavePress}
      />
    </>
  );
  return (
    <Screen
      header={<StackHeader title={mode === 'edit' ? 'Edit plan' : 'New plan'} />}
      footer={footer}
    >
      <OfflineBanner />
      <HomeTimeBanner />
      {isDeletedElsewhere && (
        <Banner
          tone="neutral"
          icon={Info}
          message="Someone at home removed this plan. Save it to add it again."
        />
      )}
      <DogChooser control={control} dogs={dogs} allowsMultiple={mode === 'create'} />
      <TimingRows control={control} today={now.date} />
      <PlanOverlapCard
        {...overlaps}
        draft={draft}
        onSelectTime={time => setValue('startTime', time, { shouldDirty: true })}
      />
      <ReminderNote />
      {savedPlan && (
        <Button
          label="Delete plan"
          variant="destructiveText"
          onPress={() => setPlanToDelete(savedPlan)}
        />
      )}
      {overlappingNames !== undefined && (
        <ConfirmSheet
          title="Save with an overlap?"
          message={`This plan overlaps with ${overlappingNames}, which may set off barking.`}
          confirmLabel="Save anyway"
          cancelLabel="Choose another time"
          onConfirm={saveAndLeave}
          onClose={() => setOverlappingNames(undefined)}
        />
      )}
      {planToDelete && (
        <ConfirmSheet
          title="Delete this plan?"
          message={`${planToDelete.dog.name}’s plan, ${describeTiming(planToDelete, locale.uses24HourClock())}, will be removed for everyone, along with its reminders.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={api => deletePlanIfPresent(api, planToDelete.id)}
          onSuccess={() => finishEditing('Plan deleted')}
          onClose={() => setPlanToDelete(undefined)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
