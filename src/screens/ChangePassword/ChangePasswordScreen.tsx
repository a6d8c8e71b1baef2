import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Footnote } from '../../components/Footnote/Footnote';
import { StackHeader } from '../../components/Header/StackHeader';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/household';
import { INPUT_LIMITS } from '../../types/limits.generated';
import { CURRENT_PASSWORD_RULES, NEW_PASSWORD_RULES } from '../../utils/formRules';

const NEW_PASSWORD_HINT = `at least ${INPUT_LIMITS.SetPasswordRequest.newPassword.minLength} characters`;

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
      <Text color="textMuted">
        Saving a password signs you out on your other devices. You stay signed in here.
      </Text>
      {hasPassword && (
        <TextField
          control={control}
          name="currentPassword"
          rules={CURRENT_PASSWORD_RULES}
          label="Current password"
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <TextField
        control={control}
        name="newPassword"
        rules={NEW_PASSWORD_RULES}
        label="New password"
        hint={NEW_PASSWORD_HINT}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="new-password"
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
