import type {
  EmailCodeRequest,
  LoginRequest,
  Session,
  SignUpRequest,
  VerifyEmailCodeRequest,
} from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createAuthService(sendRequest: SendRequest) {
  return {
    signUp: (body: SignUpRequest) => sendRequest<Session>('POST', '/auth/signup', { body }),
    logIn: (body: LoginRequest) => sendRequest<Session>('POST', '/auth/login', { body }),
    requestEmailCode: (body: EmailCodeRequest) =>
      sendRequest('POST', '/auth/code/request', { body }),
    verifyEmailCode: (body: VerifyEmailCodeRequest) =>
      sendRequest<Session>('POST', '/auth/code/verify', { body }),
    logOut: (token: string) => sendRequest('POST', '/auth/logout', { token }),
  };
}
