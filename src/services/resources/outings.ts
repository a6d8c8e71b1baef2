import type {
  Activity,
  DogState,
  ExtendOutingRequest,
  OutingPage,
  StateChangeRequest,
  WaitRequest,
} from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createOutingService(sendRequest: SendRequest) {
  return {
    changeDogState: (dogId: string, body: StateChangeRequest) =>
      sendRequest<DogState>('POST', `/dogs/${dogId}/state`, { body }),
    createWaitRequest: (dogId: string) =>
      sendRequest<WaitRequest>('PUT', `/dogs/${dogId}/wait-request`),
    deleteWaitRequest: (dogId: string) => sendRequest('DELETE', `/dogs/${dogId}/wait-request`),
    listOutings: (cursor?: string) =>
      sendRequest<OutingPage>('GET', '/outings', { query: { cursor } }),
    extendOuting: (outingId: string, body: ExtendOutingRequest) =>
      sendRequest<DogState>('POST', `/outings/${outingId}/extend`, { body }),
    getActivity: () => sendRequest<Activity>('GET', '/activity'),
  };
}
