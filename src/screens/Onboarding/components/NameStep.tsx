import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { TextField } from '../../../components/TextField/TextField';
import { DISPLAY_NAME_FIELD_PROPS } from '../../../constants/formFields';
import { useWrite } from '../../../hooks/useWrite';
import { useAppSelector } from '../../../redux/hooks';
import { selectUser } from '../../../redux/selectors/household';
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
        {...DISPLAY_NAME_FIELD_PROPS}
        control={control}
        name="displayName"
        placeholder="A first name is enough"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={errorMessage} />
      <FeatureSummary />
    </StepLayout>
  );
}
