import type {
  Circle,
  CreateCircleRequest,
  JoinRequest,
  UpdateCircleRequest,
} from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createCircleService(sendRequest: SendRequest) {
  return {
    createCircle: (body: CreateCircleRequest) => sendRequest<Circle>('POST', '/circles', { body }),
    joinCircle: (body: JoinRequest) => sendRequest<Circle>('POST', '/circles/join', { body }),
    updateCircle: (circleId: string, body: UpdateCircleRequest) =>
      sendRequest<Circle>('PATCH', `/circles/${circleId}`, { body }),
    regenerateCircleCode: (circleId: string) =>
      sendRequest<Circle>('POST', `/circles/${circleId}/invite-code`),
    removeCircleHousehold: (circleId: string, householdId: string) =>
      sendRequest('DELETE', `/circles/${circleId}/households/${householdId}`),
  };
}
