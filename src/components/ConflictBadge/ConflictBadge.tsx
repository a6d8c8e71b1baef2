import Zap from 'lucide-react-native/icons/zap';
import { useAppSelector } from '../../redux/hooks';
import { selectConflictLabel } from '../../redux/selectors/conflictLabel';
import { Badge } from '../Badge/Badge';

/** Renders nothing when no own dog has a conflict with the neighbor's dog. */
export function ConflictBadge({ neighborDogId }: { neighborDogId: string }) {
  const label = useAppSelector(state => selectConflictLabel(state, neighborDogId));
  return label ? <Badge tone="warning" icon={Zap} label={label} /> : null;
}
