import type { SendRequest } from './httpClient';
import { createAuthService } from './resources/auth';
import { createCircleService } from './resources/circles';
import { createDeviceService } from './resources/devices';
import { createDogService } from './resources/dogs';
import { createHouseholdService } from './resources/households';
import { createMessageService } from './resources/messages';
import { createOutingService } from './resources/outings';
import { createPlanService } from './resources/plans';
import { createSyncService } from './resources/sync';
import { createUserService } from './resources/user';

/** Each method is named after its operationId in server/openapi.yaml. */
export function createApi(sendRequest: SendRequest) {
  return {
    ...createAuthService(sendRequest),
    ...createCircleService(sendRequest),
    ...createDeviceService(sendRequest),
    ...createDogService(sendRequest),
    ...createHouseholdService(sendRequest),
    ...createMessageService(sendRequest),
    ...createOutingService(sendRequest),
    ...createPlanService(sendRequest),
    ...createSyncService(sendRequest),
    ...createUserService(sendRequest),
  };
}

export type Api = ReturnType<typeof createApi>;
