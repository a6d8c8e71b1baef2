import { useState } from 'react';
import { useBackgroundWrite } from '../../hooks/useBackgroundWrite';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppSelector } from '../../redux/hooks';
import { selectTriggerLink } from '../../redux/selectors/triggerLinks';
import { generateId } from '../../utils/id';

interface TriggerLinkController {
  /** Has the requested value while the write is in flight. */
  isLinked: boolean;
  isBusy: boolean;
  errorMessage: string | undefined;
  toggleLink(): Promise<void>;
}

export function useTriggerLink(fromDogId: string, toDogId: string): TriggerLinkController {
  const { haptics } = usePlatform();
  const link = useAppSelector(state => selectTriggerLink(state, fromDogId, toDogId));
  const { runWrite, isBusy, errorMessage } = useBackgroundWrite('Your trigger dogs weren’t saved.');
  const [newLinkId] = useState(generateId);
  const [isLinkRequested, setIsLinkRequested] = useState(false);

  async function toggleLink() {
    haptics.triggerFeedback('selection');
    setIsLinkRequested(!link);
    if (link) {
      await runWrite(api => api.deleteTriggerLink(link.id));
    } else {
      await runWrite(api => api.createTriggerLink({ id: newLinkId, fromDogId, toDogId }));
    }
  }

  return { isLinked: isBusy ? isLinkRequested : Boolean(link), isBusy, errorMessage, toggleLink };
}
