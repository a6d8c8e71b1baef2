import type {
  CreateHouseholdRequest,
  Household,
  JoinRequest,
  TransferAdminRequest,
  UpdateHouseholdRequest,
} from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createHouseholdService(sendRequest: SendRequest) {
  return {
    createHousehold: (body: CreateHouseholdRequest) =>
      sendRequest<Household>('POST', '/households', { body }),
    joinHousehold: (body: JoinRequest) =>
      sendRequest<Household>('POST', '/households/join', { body }),
    updateHousehold: (householdId: string, body: UpdateHouseholdRequest) =>
      sendRequest<Household>('PATCH', `/households/${householdId}`, { body }),
    deleteHousehold: (householdId: string) => sendRequest('DELETE', `/households/${householdId}`),
    regenerateHouseholdCode: (householdId: string) =>
      sendRequest<Household>('POST', `/households/${householdId}/invite-code`),
    transferAdmin: (householdId: string, body: TransferAdminRequest) =>
      sendRequest<Household>('PUT', `/households/${householdId}/admin`, { body }),
    removeMember: (householdId: string, userId: string) =>
      sendRequest('DELETE', `/households/${householdId}/members/${userId}`),
  };
}
