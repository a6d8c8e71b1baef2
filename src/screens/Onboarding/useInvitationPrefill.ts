import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { GroupFormValues } from '../../components/GroupForm/useGroupForm';
import { useAppSelector } from '../../redux/hooks';
import { selectPendingInvitation } from '../../redux/selectors/preferences';
import { formatCode, type InvitationKind } from '../../utils/codes';

/** Fills in the code of a pending invitation of this kind, and returns whether there is one. */
export function useInvitationPrefill(
  kind: InvitationKind,
  { setValue }: UseFormReturn<GroupFormValues>,
): boolean {
  const pendingInvitation = useAppSelector(selectPendingInvitation);
  const invitation = pendingInvitation?.kind === kind ? pendingInvitation : null;

  useEffect(() => {
    if (invitation) {
      setValue('code', formatCode(invitation.code));
      setValue('mode', 'join');
    }
  }, [invitation, setValue]);

  return invitation !== null;
}
