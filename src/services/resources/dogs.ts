import type {
  CreateDogRequest,
  CreateTriggerLinkRequest,
  Dog,
  TriggerLink,
  UpdateDogRequest,
} from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createDogService(sendRequest: SendRequest) {
  return {
    createDog: (body: CreateDogRequest) => sendRequest<Dog>('POST', '/dogs', { body }),
    updateDog: (dogId: string, body: UpdateDogRequest) =>
      sendRequest<Dog>('PATCH', `/dogs/${dogId}`, { body }),
    createTriggerLink: (body: CreateTriggerLinkRequest) =>
      sendRequest<TriggerLink>('POST', '/trigger-links', { body }),
    deleteTriggerLink: (linkId: string) => sendRequest('DELETE', `/trigger-links/${linkId}`),
  };
}
