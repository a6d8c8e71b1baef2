import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { useActivity } from '../../../hooks/useActivity';
import { countOutings } from '../../../utils/activity';
import { formatCount } from '../../../utils/text';

/** Opens Activity. Renders nothing until the last 7 days are known to have an outing. */
export function ActivitySummaryCard() {
  const navigation = useNavigation();
  const week = useActivity().activity?.week;
  if (!week || countOutings(week) === 0) {
    return null;
  }
  const outings = formatCount(countOutings(week), 'outing');
  return (
    <ListCard>
      <Row
        icon={ChartColumn}
        title={`${week.calmCount} of ${outings} ${week.calmCount === 1 ? 'was' : 'were'} calm`}
        subtitle="Last 7 days"
        onPress={() => navigation.navigate('Activity')}
      />
    </ListCard>
  );
}
