import { useState } from 'react';
import { showToast } from '../components/Toast/showToast';
import type { Dog } from '../types/api';
import { useWrite } from './useWrite';

interface DogRestore {
  restoreDog(dog: Dog): Promise<void>;
  restoringDogId: string | undefined;
  errorMessage: string | undefined;
}

export function useDogRestore(): DogRestore {
  const { runWrite, isBusy, errorMessage } = useWrite();
  const [latestDogId, setLatestDogId] = useState<string>();

  async function restoreDog(dog: Dog) {
    setLatestDogId(dog.id);
    const result = await runWrite(api => api.updateDog(dog.id, { archived: false }));
    if (result.ok) {
      showToast(`${dog.name} is back`);
    }
  }

  return { restoreDog, restoringDogId: isBusy ? latestDogId : undefined, errorMessage };
}
