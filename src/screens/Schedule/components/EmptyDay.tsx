import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';

interface EmptyDayProps {
  hasDogs: boolean;
  onAddPlan(): void;
  /** Undefined while the day is today. */
  onShowToday?(): void;
}

export function EmptyDay({ hasDogs, onAddPlan, onShowToday }: EmptyDayProps) {
  const navigation = useNavigation();
  const content = hasDogs
    ? {
        title: onShowToday ? 'Nothing planned this day' : 'Nothing planned today',
        message: 'Share your usual times, and neighbors can plan around them.',
        action: { label: 'Plan an outing', icon: Plus, onPress: onAddPlan },
      }
    : {
        title: 'No dogs to plan for yet',
        message: 'Add your dog, then share when it usually goes out.',
        action: { label: 'Add a dog', icon: Plus, onPress: () => navigation.navigate('DogEditor') },
      };
  return (
    <EmptyState {...content}>
      {onShowToday && <Button label="Back to today" variant="text" onPress={onShowToday} />}
    </EmptyState>
  );
}
