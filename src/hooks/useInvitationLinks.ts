import { useEffect } from 'react';
import { useAppDispatch } from '../redux/hooks';
import { invitationReceived } from '../redux/slices/preferencesSlice';
import { parseInvitation } from '../utils/parseInvitation';
import { usePlatform } from './usePlatform';

/** Stores the invitation of the link that launched the app, and of any link opened later. */
export function useInvitationLinks(): void {
  const dispatch = useAppDispatch();
  const { links, crashReporter } = usePlatform();

  useEffect(() => {
    function handleUrl(url: string | null) {
      const invitation = url && parseInvitation(url);
      if (invitation) {
        dispatch(invitationReceived(invitation));
      }
    }
    links.getInitialUrl().then(handleUrl, crashReporter.reportError);
    return links.subscribe(handleUrl);
  }, [crashReporter, dispatch, links]);
}
