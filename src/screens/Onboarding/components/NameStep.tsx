import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { TextField } from '../../../components/TextField/TextField';
import { useWrite } from '../../../hooks/useWrite';
import { useAppSelector } from '../../../redux/hooks';
import { selectUser } from '../../../redux/selectors/household';
import { INPUT_LIMITS } from '../../../types/limits.generated';
import { createLengthRules } from '../../../utils/formRules';
import { FeatureSummary } from './FeatureSummary';
import { StepLayout } from './StepLayout';

export function NameStep({ onSaved }: { onSaved?(): void }) {
  const user = useAppSelector(selectUser);
  const { runWrite, isBusy, errorMessage } = useWrite();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: user?.displayName ?? '' },
  });

  const submitForm = handleSubmit(async ({ displayName }) => {
    const result = await runWrite(api => api.updateUser({ displayName: displayName.trim() }));
    if (result.ok) {
      onSaved?.();
    }
  });

  return (
    <StepLayout
      step="name"
      title="What’s your name?"
      message="Your household sees it, and so do neighbors when you send a message."
      footer={<Button label="Continue" isBusy={isBusy} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        placeholder="A first name is enough"
        rules={createLengthRules(INPUT_LIMITS.UpdateUserRequest.displayName)}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={errorMessage} />
      <FeatureSummary />
    </StepLayout>
  );
}
