import type { Confirmation } from './ConfirmButtons';
import { showToast } from '../Toast/showToast';
import type { Message } from '../../types/api';

export function createHideConfirmation({ id }: Message): Confirmation {
  return {
    title: 'Hide this message?',
    message: 'You won’t see it again. Nothing changes for anyone else, and nobody is told.',
    confirmLabel: 'Hide message',
    onConfirm: api => api.hideMessage(id),
  };
}

export function createReportConfirmation({ id, toHouseholdId }: Message): Confirmation {
  const subject = toHouseholdId ? 'this private message' : 'this message';
  return {
    title: 'Report this message?',
    message: `The organizer will see ${subject} and who wrote it. Your name isn’t shown with the report.`,
    confirmLabel: 'Report message',
    onConfirm: api => api.reportMessage(id),
    onSuccess: () => showToast('Sent to the organizer'),
  };
}

export function createDeleteConfirmation({ id }: Message): Confirmation {
  return {
    title: 'Delete this message?',
    message: 'It disappears for everyone, and can’t be brought back.',
    confirmLabel: 'Delete message',
    isDestructive: true,
    onConfirm: api => api.deleteMessage(id),
  };
}
