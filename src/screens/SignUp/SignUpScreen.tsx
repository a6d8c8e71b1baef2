import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { StackHeader } from '../../components/Header/StackHeader';
import { Screen } from '../../components/Screen/Screen';
import { ScreenIntro } from '../../components/ScreenIntro/ScreenIntro';
import { TextField } from '../../components/TextField/TextField';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../../constants/formFields';
import { useWrite } from '../../hooks/useWrite';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { signUp } from '../../redux/thunks/session';

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>) {
  const dispatch = useAppDispatch();
  const { runWrite, isBusy, errorMessage } = useWrite();
  const [takenEmail, setTakenEmail] = useState<string>();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });

  const submitForm = handleSubmit(async ({ email, password }) => {
    // On a small phone, the keyboard would cover the error.
    Keyboard.dismiss();
    const result = await runWrite(() => dispatch(signUp({ email: email.trim(), password })));
    setTakenEmail(!result.ok && result.errorCode === 'email_taken' ? email : undefined);
  });

  return (
    <Screen
      header={<StackHeader />}
      footer={<Button label="Create account" isBusy={isBusy} onPress={submitForm} />}
    >
      <ScreenIntro title="Create an account" message="Neighbors never see your e-mail address." />
      <TextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={errorMessage} />
      {takenEmail ? (
        <Button
          label="Go to sign in"
          variant="tonal"
          onPress={() => navigation.popTo('SignIn', { email: takenEmail })}
        />
      ) : null}
    </Screen>
  );
}
