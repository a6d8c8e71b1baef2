import type { CreateMessageRequest, Message, MessagePage, ReportPage } from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createMessageService(sendRequest: SendRequest) {
  return {
    listMessages: (circleId: string, cursor?: string) =>
      sendRequest<MessagePage>('GET', `/circles/${circleId}/messages`, { query: { cursor } }),
    createMessage: (circleId: string, body: CreateMessageRequest) =>
      sendRequest<Message>('POST', `/circles/${circleId}/messages`, { body }),
    hideMessage: (messageId: string) => sendRequest('POST', `/messages/${messageId}/hide`),
    reportMessage: (messageId: string) => sendRequest('POST', `/messages/${messageId}/report`),
    dismissReport: (messageId: string) => sendRequest('DELETE', `/messages/${messageId}/report`),
    deleteMessage: (messageId: string) => sendRequest('DELETE', `/messages/${messageId}`),
    listReports: (circleId: string, cursor?: string) =>
      sendRequest<ReportPage>('GET', `/circles/${circleId}/reports`, { query: { cursor } }),
  };
}
