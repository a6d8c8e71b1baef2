import { useWrite } from '../../hooks/useWrite';
import { useAppDispatch } from '../../redux/hooks';
import { circleSelected } from '../../redux/slices/preferencesSlice';
import { clearInvitation } from '../../redux/thunks/invitations';
import type { Circle } from '../../types/api';
import { normalizeCode } from '../../utils/codes';
import { useGroupForm, type GroupFormMode } from './useGroupForm';

interface CircleFormOptions {
  mode: GroupFormMode;
  onSuccess(circle: Circle, mode: GroupFormMode): void;
}

/** Creates or joins a circle, and selects it. */
export function useCircleForm(options: CircleFormOptions) {
  const dispatch = useAppDispatch();
  const { form, mode, newGroupId } = useGroupForm(options.mode);
  const write = useWrite();

  const submitForm = form.handleSubmit(async ({ name, code }) => {
    const result = await write.runWrite(async api => {
      const circle = await (mode === 'create'
        ? api.createCircle({ id: newGroupId, name: name.trim() })
        : api.joinCircle({ code: normalizeCode(code) }));
      // Before the sync: it ends onboarding, and the main app would offer the invitation again.
      dispatch(clearInvitation('circle'));
      dispatch(circleSelected(circle.id));
      return circle;
    });
    if (result.ok) {
      options.onSuccess(result.value, mode);
    }
  });

  return {
    fieldProps: { kind: 'circle' as const, form, onEdit: write.clearError, onSubmit: submitForm },
    errorMessage: write.errorMessage,
    buttonProps: {
      label: mode === 'create' ? 'Create circle' : 'Join circle',
      isBusy: write.isBusy,
      onPress: submitForm,
    },
  };
}
