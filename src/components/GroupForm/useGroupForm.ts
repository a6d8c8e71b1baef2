import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { generateId } from '../../utils/id';

export type GroupFormMode = 'create' | 'join';

export interface GroupFormValues {
  mode: GroupFormMode;
  name: string;
  code: string;
}

/** Holds the form that creates or joins a group: a household or a circle. */
export function useGroupForm(initialMode: GroupFormMode) {
  const form = useForm<GroupFormValues>({
    defaultValues: { mode: initialMode, name: '', code: '' },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  // A retry sends the same id, so a lost response cannot create the group twice.
  const [newGroupId] = useState(generateId);
  return { form, mode, newGroupId };
}
