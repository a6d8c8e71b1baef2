import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner/Banner';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Footnote } from '../../../components/Footnote/Footnote';
import { InviteCard } from '../../../components/InviteCard/InviteCard';
import { OfflineBanner } from '../../../components/OfflineBanner/OfflineBanner';
import { MAX_HOUSEHOLDS_PER_CIRCLE } from '../../../constants/limits';
import { useStyles } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOrganizer } from '../../../redux/selectors/circles';
import { selectIsAdmin } from '../../../redux/selectors/household';
import type { Circle, Neighbor } from '../../../types/api';
import { isInRange, RANGE_LABEL } from '../../../utils/distanceBand';
import { createStyles } from '../CircleScreen.styles';
import { ReportsBanner } from './ReportsBanner';

interface CircleListHeaderProps {
  circle: Circle;
  neighbors: Neighbor[];
  refreshCount: number;
}

export function CircleListHeader({ circle, neighbors, refreshCount }: CircleListHeaderProps) {
  const styles = useStyles(createStyles);
  const isOrganizer = useAppSelector(state => selectIsOrganizer(state, circle));
  return (
    <View style={styles.section}>
      <OfflineBanner />
      {circle.householdIds.length < MAX_HOUSEHOLDS_PER_CIRCLE ? (
        <InviteCard kind="circle" group={circle} />
      ) : (
        <Footnote>This circle is full, so nobody new can join.</Footnote>
      )}
      {isOrganizer && <ReportsBanner circleId={circle.id} refreshCount={refreshCount} />}
      <NeighborsHint neighbors={neighbors} />
    </View>
  );
}

function NeighborsHint({ neighbors }: { neighbors: Neighbor[] }) {
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);

  if (neighbors.length === 0) {
    return (
      <EmptyState
        title="No neighbors yet"
        message="Share the code with the dog owners next door. They’ll appear here when they join."
      />
    );
  }
  if (neighbors.some(neighbor => isInRange(neighbor.distanceBand))) {
    return <Footnote icon={Zap}>Tap a dog to mark “My dog reacts to this dog”.</Footnote>;
  }
  const advice = isAdmin
    ? 'Is your home pin right?'
    : 'Ask your household’s admin to check the home pin.';
  const action = { label: 'Check pin', onPress: () => navigation.navigate('HouseholdEditor') };
  return (
    <Banner
      tone="warning"
      icon={MapPin}
      message={`Everyone here is over ${RANGE_LABEL} away. ${advice}`}
      action={isAdmin ? action : undefined}
    />
  );
}
