import Info from 'lucide-react-native/icons/info';
import { Banner } from '../../../components/Banner/Banner';
import { useAppSelector } from '../../../redux/hooks';
import { selectUser } from '../../../redux/selectors/household';

const EXPLANATIONS = {
  removed: 'The admin removed you from your household.',
  householdDeleted: 'The admin deleted your household.',
};

export function MembershipEndBanner() {
  const reason = useAppSelector(selectUser)?.membershipEndReason;
  if (!reason) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon={Info}
      message={`${EXPLANATIONS[reason]} You can create your own, or join one with a new code.`}
    />
  );
}
