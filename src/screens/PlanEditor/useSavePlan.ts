import { useState } from 'react';
import { useWrite } from '../../hooks/useWrite';
import type { Dog } from '../../types/api';
import { joinNames } from '../../utils/text';
import type { TimingFields } from './planForm';
import { createPlanBatch } from './planWrites';

/** Updates planId, or without one creates a plan for each dog. */
export function useSavePlan(planId: string | undefined) {
  const { runWrite, isBusy } = useWrite();
  const [batch] = useState(createPlanBatch);
  const [errorMessage, setErrorMessage] = useState<string>();

  function describePartialSave(dogs: Dog[]): string {
    const [savedNames, unsavedNames] = [true, false].map(isSaved =>
      joinNames(dogs.filter(dog => batch.isSaved(dog.id) === isSaved).map(dog => dog.name)),
    );
    return savedNames && unsavedNames
      ? `Saved for ${savedNames}, but not for ${unsavedNames}. `
      : '';
  }

  /** Resolves to whether every plan was saved. Never rejects. */
  async function savePlan(dogs: Dog[], timing: TimingFields): Promise<boolean> {
    const dogIds = dogs.map(dog => dog.id);
    setErrorMessage(undefined);
    const result = await runWrite<unknown>(api =>
      planId
        ? api.updatePlan(planId, { dogId: dogIds[0], ...timing })
        : batch.savePlans(api, dogIds, timing),
    );
    if (!result.ok) {
      setErrorMessage(describePartialSave(dogs) + result.errorMessage);
    }
    return result.ok;
  }

  return { savePlan, isBusy, errorMessage };
}
