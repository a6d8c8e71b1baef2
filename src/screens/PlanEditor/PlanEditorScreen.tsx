import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { StackHeader } from '../../components/Header/StackHeader';
import { Screen } from '../../components/Screen/Screen';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectActiveDogs, selectHouseholdTimeZone } from '../../redux/selectors/household';
import { selectOwnPlanDetails } from '../../redux/selectors/plans';
import { SECOND_MS } from '../../utils/duration';
import { convertInstantToWallClock } from '../../utils/timeZone';
import { PlanForm } from './components/PlanForm';
import { getNewPlanValues, getPlanValues } from './planForm';

export function PlanEditorScreen({ navigation, route: { params } }: RootScreenProps<'PlanEditor'>) {
  const dogs = useAppSelector(selectActiveDogs);
  const timeZone = useAppSelector(selectHouseholdTimeZone);
  const plan = useAppSelector(selectOwnPlanDetails).find(({ id }) => id === params?.planId);
  // The form outlives the plan, so that a deletion by another member loses no input.
  const [initialPlan] = useState(plan);
  const now = convertInstantToWallClock(useNow(15 * SECOND_MS), timeZone);

  if (initialPlan) {
    return (
      <PlanForm
        mode="edit"
        savedPlan={plan}
        defaultValues={getPlanValues(initialPlan, now.date)}
        now={now}
      />
    );
  }
  if (params?.planId) {
    return (
      <Screen header={<StackHeader title="Edit plan" />}>
        <EmptyState
          title="This plan has been removed"
          message="It’s no longer on your schedule."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (dogs.length === 0) {
    return (
      <Screen header={<StackHeader title="New plan" />}>
        <EmptyState
          title="Add a dog first"
          message="A plan tells your neighbors when one of your dogs goes out."
          action={{
            label: 'Add a dog',
            icon: Plus,
            onPress: () => navigation.navigate('DogEditor'),
          }}
        />
      </Screen>
    );
  }
  return <PlanForm mode="create" defaultValues={getNewPlanValues(params, dogs, now)} now={now} />;
}
