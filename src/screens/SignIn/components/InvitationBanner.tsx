import MailOpen from 'lucide-react-native/icons/mail-open';
import { Banner } from '../../../components/Banner/Banner';
import { useAppSelector } from '../../../redux/hooks';
import { selectPendingInvitation } from '../../../redux/selectors/preferences';

export function InvitationBanner() {
  const invitation = useAppSelector(selectPendingInvitation);
  if (!invitation) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon={MailOpen}
      message={`You’re invited to a ${invitation.kind}. Sign in or create an account, and we’ll fill in the code.`}
    />
  );
}
