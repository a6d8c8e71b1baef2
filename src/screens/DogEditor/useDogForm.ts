import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { selectHasNeighborDogInRange } from '../../redux/selectors/circles';
import { selectDogs } from '../../redux/selectors/household';
import type { Api } from '../../services/api';
import type { Dog } from '../../types/api';
import {
  createNewDogValues,
  findDogChanges,
  normalizeDogValues,
  type DogFormValues,
} from '../../utils/dogForm';
import { generateId } from '../../utils/id';

/** Holds and saves the form of dog, or of a new dog when dog is undefined. */
export function useDogForm(dog: Dog | undefined) {
  const householdDogs = useAppSelector(selectDogs);
  const hasNeighborDogInRange = useAppSelector(selectHasNeighborDogInRange);
  const [dogId] = useState(() => dog?.id ?? generateId());
  const [initialValues] = useState(() =>
    dog ? normalizeDogValues(dog) : createNewDogValues(householdDogs),
  );
  const { control, handleSubmit, formState } = useForm({ defaultValues: initialValues });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);
  const { runWrite, isBusy, errorMessage } = useWrite();

  async function saveDog(api: Api, values: DogFormValues) {
    // After a lost response, a repeated create returns the values of the first attempt.
    const storedValues = dog
      ? initialValues
      : await api.createDog({ id: dogId, ...normalizeDogValues(values) });
    const changes = findDogChanges(storedValues, values);
    if (changes) {
      await api.updateDog(dogId, changes);
    }
  }

  const submitForm = handleSubmit(async values => {
    const result = await runWrite(api => saveDog(api, values));
    if (!result.ok) {
      return;
    }
    if (!dog && hasNeighborDogInRange) {
      leaveScreen(StackActions.replace('TriggerSetup', { dogId }));
    } else {
      leaveScreen();
    }
  });

  return { control, submitForm, isBusy, errorMessage, discardSheet, leaveScreen };
}
