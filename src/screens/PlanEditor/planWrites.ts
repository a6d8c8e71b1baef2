import type { Api } from '../../services/api';
import { ApiError } from '../../services/ApiError';
import { generateId } from '../../utils/id';
import type { TimingFields } from './planForm';

/** Succeeds also when the plan no longer exists, which the server reports as forbidden. */
export async function deletePlanIfPresent(api: Api, planId: string): Promise<void> {
  try {
    await api.deletePlan(planId);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'forbidden')) {
      throw error;
    }
  }
}

/** Creates one plan for each dog. Any number of attempts leaves exactly the plans of the last. */
export function createPlanBatch() {
  /** Keyed by dogId. A request that failed may still have created its plan. */
  const attemptedPlanIds = new Map<string, string>();
  const savedDogIds = new Set<string>();

  async function savePlan(api: Api, dogId: string, timing: TimingFields) {
    const attemptedId = attemptedPlanIds.get(dogId);
    const id = attemptedId ?? generateId();
    attemptedPlanIds.set(dogId, id);
    await api.createPlan({ id, dogId, ...timing });
    if (attemptedId) {
      // A repeated id changes nothing, and timing may have been edited since the last attempt.
      await api.updatePlan(id, timing);
    }
    savedDogIds.add(dogId);
  }

  return {
    /** Waits for every request, then rejects with the first failure. */
    async savePlans(api: Api, dogIds: string[], timing: TimingFields): Promise<void> {
      savedDogIds.clear();
      const deselectedEntries = [...attemptedPlanIds].filter(([dogId]) => !dogIds.includes(dogId));
      const requests = [
        ...deselectedEntries.map(([, planId]) => deletePlanIfPresent(api, planId)),
        ...dogIds.map(dogId => savePlan(api, dogId, timing)),
      ];
      await Promise.allSettled(requests);
      await Promise.all(requests);
    },
    /** Reports whether the last attempt saved the plan of dogId. */
    isSaved: (dogId: string) => savedDogIds.has(dogId),
  };
}
