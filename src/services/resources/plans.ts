import type { CreatePlanRequest, Plan, UpdatePlanRequest } from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createPlanService(sendRequest: SendRequest) {
  return {
    createPlan: (body: CreatePlanRequest) => sendRequest<Plan>('POST', '/plans', { body }),
    updatePlan: (planId: string, body: UpdatePlanRequest) =>
      sendRequest<Plan>('PATCH', `/plans/${planId}`, { body }),
    deletePlan: (planId: string) => sendRequest('DELETE', `/plans/${planId}`),
  };
}
