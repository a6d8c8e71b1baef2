import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { showToast } from '../../../components/Toast/showToast';
import { ConfirmationRow } from './ConfirmationRow';

export function RegenerateCodeRow({ householdId }: { householdId: string }) {
  return (
    <ConfirmationRow
      icon={RefreshCw}
      title="New invite code"
      confirmation={{
        title: 'Get a new invite code?',
        message: 'The current code and its link stop working. Everyone who has joined stays.',
        confirmLabel: 'Get a new code',
        onConfirm: api => api.regenerateHouseholdCode(householdId),
        onSuccess: () => showToast('Your new invite code is ready'),
      }}
    />
  );
}
