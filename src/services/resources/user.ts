import type { SetPasswordRequest, UpdateUserRequest, User } from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createUserService(sendRequest: SendRequest) {
  return {
    updateUser: (body: UpdateUserRequest) => sendRequest<User>('PATCH', '/me', { body }),
    deleteUser: () => sendRequest('DELETE', '/me'),
    setPassword: (body: SetPasswordRequest) => sendRequest('PUT', '/me/password', { body }),
  };
}
