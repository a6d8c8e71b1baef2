import type { Confirmation } from '../../components/ConfirmSheet/ConfirmButtons';
import { showToast } from '../../components/Toast/showToast';
import type { Circle, Neighbor } from '../../types/api';

function describeDeparture(circle: Circle, householdId: string, neighbors: Neighbor[]): string {
  // The server lists householdIds longest-standing first, which is also the order of succession.
  const successorId = circle.householdIds.find(id => id !== householdId);
  const successor = neighbors.find(({ id }) => id === successorId);
  if (!successor) {
    return 'Yours is the only household here, so the circle and its messages will be deleted.';
  }
  const loss =
    'Everyone at home will lose this circle’s messages and alerts. Its trigger dogs are unmarked, unless you share another circle. You’ll need a code to rejoin.';
  return circle.organizerHouseholdId === householdId
    ? `${loss} ${successor.name} will become the organizer.`
    : loss;
}

export function createLeaveConfirmation(
  circle: Circle,
  householdId: string,
  neighbors: Neighbor[],
): Confirmation {
  return {
    title: `Leave ${circle.name}?`,
    message: describeDeparture(circle, householdId, neighbors),
    confirmLabel: 'Leave circle',
    isDestructive: true,
    onConfirm: api => api.removeCircleHousehold(circle.id, householdId),
    onSuccess: () => showToast(`You left ${circle.name}`),
  };
}

export function createRemovalConfirmation(circle: Circle, neighbor: Neighbor): Confirmation {
  return {
    title: `Remove ${neighbor.name}?`,
    message: `They’ll no longer see the dogs, plans and messages in ${circle.name}, or get its alerts. The invite code changes, so the old one can’t be used to rejoin.`,
    confirmLabel: 'Remove household',
    isDestructive: true,
    onConfirm: api => api.removeCircleHousehold(circle.id, neighbor.id),
    onSuccess: () => showToast('Household removed'),
  };
}

export function createNewCodeConfirmation(circle: Circle): Confirmation {
  return {
    title: 'Get a new code?',
    message: 'The current code, link and QR code stop working. Everyone who has joined stays.',
    confirmLabel: 'Replace code',
    onConfirm: api => api.regenerateCircleCode(circle.id),
    onSuccess: () => showToast('Your new code is ready'),
  };
}
