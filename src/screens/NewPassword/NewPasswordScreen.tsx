import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Screen } from '../../components/Screen/Screen';
import { ScreenIntro } from '../../components/ScreenIntro/ScreenIntro';
import { SignOutButton } from '../../components/SignOutButton/SignOutButton';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { NEW_PASSWORD_FIELD_PROPS } from '../../constants/formFields';
import { useWrite } from '../../hooks/useWrite';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPasswordPrompt } from '../../redux/selectors/session';
import { passwordPromptDismissed } from '../../redux/slices/sessionSlice';
import { styles } from './NewPasswordScreen.styles';

const RESET_MESSAGE = 'You’re signed in. A new password signs your other phones out.';
const REVOKED_MESSAGE =
  'Your e-mail address is now confirmed. To be safe, we cleared the old password. You can set the same one again.';
const EXPIRED_MESSAGE =
  'It’s been too long since you entered your code. Sign out, then choose “Forgot it?” for a new one.';

/** Follows a code sign-in that was a password reset, or that revoked an unverified password. */
export function NewPasswordScreen() {
  const dispatch = useAppDispatch();
  const prompt = useAppSelector(selectPasswordPrompt);
  const { runWrite, isBusy, errorMessage } = useWrite();
  const [hasResetExpired, setHasResetExpired] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { newPassword: '' } });
  const dismissPrompt = () => dispatch(passwordPromptDismissed());

  const submitForm = handleSubmit(async values => {
    const result = await runWrite(api => api.setPassword(values));
    // Once the reset window has closed, the server asks for the current password again.
    setHasResetExpired(!result.ok && result.errorCode === 'incorrect_password');
    if (result.ok) {
      showToast('Password saved');
      dismissPrompt();
    }
  });

  return (
    <Screen
      footer={
        <>
          <Button label="Save password" isBusy={isBusy} onPress={submitForm} />
          <Button label="Not now" variant="text" size="compact" onPress={dismissPrompt} />
        </>
      }
    >
      <View style={styles.intro}>
        <ScreenIntro
          title="Set a new password"
          message={prompt === 'revoked' ? REVOKED_MESSAGE : RESET_MESSAGE}
        />
      </View>
      <TextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={hasResetExpired ? EXPIRED_MESSAGE : errorMessage} />
      {hasResetExpired && <SignOutButton />}
    </Screen>
  );
}
