import Trash from 'lucide-react-native/icons/trash';
import type { Household } from '../../../types/api';
import { ConfirmationRow } from './ConfirmationRow';

export function DeleteHouseholdRow({ household }: { household: Household }) {
  return (
    <ConfirmationRow
      icon={Trash}
      title="Delete household"
      confirmation={{
        title: `Delete ${household.name}?`,
        message:
          'Its dogs, plans and history are deleted for every member, and it leaves its circles. Everyone keeps their account. This can’t be undone.',
        confirmLabel: 'Delete for everyone',
        isDestructive: true,
        onConfirm: api => api.deleteHousehold(household.id),
      }}
    />
  );
}
