import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet/MenuSheet';
import type { Member } from '../../../types/api';

interface MemberMenuProps {
  householdId: string;
  member: Member;
  onClose(): void;
}

export function MemberMenu({
  householdId,
  member: { userId, displayName },
  onClose,
}: MemberMenuProps) {
  const items: MenuItem[] = [
    {
      label: 'Make admin',
      icon: ShieldCheck,
      confirmation: {
        title: `Make ${displayName} the admin?`,
        message: `${displayName} takes over the invite code, the members and the home pin. You stay a member, and only they can hand the role back.`,
        confirmLabel: 'Hand over admin',
        onConfirm: api => api.transferAdmin(householdId, { userId }),
      },
    },
    {
      label: 'Remove from household',
      icon: UserMinus,
      confirmation: {
        title: `Remove ${displayName}?`,
        message: `${displayName} will no longer see your dogs, plans or circles. The invite code changes, so they can’t rejoin with the old one.`,
        confirmLabel: 'Remove',
        isDestructive: true,
        onConfirm: api => api.removeMember(householdId, userId),
      },
    },
  ];
  return <MenuSheet title={displayName} items={items} onClose={onClose} />;
}
