import type { InvitationKind } from '../../utils/codes';
import { selectPendingInvitation } from '../selectors/preferences';
import { invitationCleared } from '../slices/preferencesSlice';
import type { AppThunk } from '../store';

/** Clears the pending invitation if it has this kind. One of the other kind is yet to be shown. */
export function clearInvitation(kind: InvitationKind): AppThunk {
  return (dispatch, getState) => {
    if (selectPendingInvitation(getState())?.kind === kind) {
      dispatch(invitationCleared());
    }
  };
}
