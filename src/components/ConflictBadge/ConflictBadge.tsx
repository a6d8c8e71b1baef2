import Zap from 'lucide-react-native/icons/zap';
import { useAppSelector } from '../../redux/hooks';
import { selectConflictLabel } from '../../redux/selectors/triggerLinks';
import { Badge } from '../Badge/Badge';

/** Says why a neighbor's dog conflicts with an own dog. */
export function ConflictBadge({ neighborDogId }: { neighborDogId: string }) {
  const label = useAppSelector(state => selectConflictLabel(state, neighborDogId));
  return <Badge tone="warning" icon={Zap} label={label} />;
}
