import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Footnote } from '../../components/Footnote/Footnote';
import { StackHeader } from '../../components/Header/StackHeader';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { CURRENT_PASSWORD_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../../constants/formFields';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/household';

export function ChangePasswordScreen() {
  const hasPassword = useAppSelector(state => selectUser(state)?.hasPassword ?? false);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);
  const { runWrite, isBusy, errorMessage, clearError } = useWrite();

  const submitForm = handleSubmit(async ({ currentPassword, newPassword }) => {
    const result = await runWrite(api =>
      api.setPassword(hasPassword ? { currentPassword, newPassword } : { newPassword }),
    );
    if (result.ok) {
      showToast('Your password is saved');
      leaveScreen();
    } else if (result.errorCode === 'incorrect_password') {
      clearError();
      setError('currentPassword', { message: result.errorMessage }, { shouldFocus: true });
    }
  });

  return (
    <Screen
      header={<StackHeader title={hasPassword ? 'Change password' : 'Set a password'} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Save password" isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <OfflineBanner />
      <Text color="textMuted">
        Saving a password signs you out on your other devices. You stay signed in here.
      </Text>
      {hasPassword && (
        <TextField
          {...CURRENT_PASSWORD_FIELD_PROPS}
          control={control}
          name="currentPassword"
          label="Current password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <TextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={control}
        name="newPassword"
        label="New password"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {hasPassword && (
        <Footnote>
          Can’t remember your current password? Sign out and tap “Forgot it?”. We’ll e-mail you a
          code to set a new one.
        </Footnote>
      )}
      {discardSheet}
    </Screen>
  );
}
