import type { RegisterDeviceRequest } from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createDeviceService(sendRequest: SendRequest) {
  return {
    registerDevice: (body: RegisterDeviceRequest) => sendRequest('POST', '/devices', { body }),
    unregisterDevice: () => sendRequest('DELETE', '/devices'),
  };
}
