import Mail from 'lucide-react-native/icons/mail';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Screen } from '../../components/Screen/Screen';
import { ScreenIntro } from '../../components/ScreenIntro/ScreenIntro';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';
import { TextLink } from '../../components/TextLink/TextLink';
import { YardScene } from '../../components/YardScene/YardScene';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from '../../constants/formFields';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useWrite } from '../../hooks/useWrite';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/household';
import { signInWithPassword } from '../../redux/thunks/session';
import { ensureEmailCode } from '../../services/ensureEmailCode';
import type { EmailCodePurpose } from '../../utils/emailCode';
import { ExpiredSessionBanner } from './components/ExpiredSessionBanner';
import { InvitationBanner } from './components/InvitationBanner';
import { styles } from './SignInScreen.styles';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  // Only an expired session leaves a user in the cache.
  const cachedUser = useAppSelector(selectUser);
  const isKeyboardVisible = useIsKeyboardVisible();
  const signIn = useWrite();
  const codeRequest = useWrite();
  const { control, handleSubmit, clearErrors, getValues, setFocus, setValue, trigger } = useForm({
    defaultValues: { email: cachedUser?.email ?? '', password: '' },
  });

  useEffect(() => {
    if (route.params) {
      setValue('email', route.params.email, { shouldValidate: true });
    }
  }, [route.params, setValue]);

  const submitForm = handleSubmit(({ email, password }) => {
    codeRequest.clearError();
    return signIn.runWrite(() => dispatch(signInWithPassword({ email: email.trim(), password })));
  });

  async function requestCode(purpose: EmailCodePurpose) {
    signIn.clearError();
    clearErrors('password');
    if (codeRequest.isBusy || !(await trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = getValues('email').trim();
    const result = await codeRequest.runWrite(api => ensureEmailCode(api, email));
    if (result.ok) {
      navigation.navigate('EmailCode', { email, purpose, resendDelayMs: result.value });
    }
  }

  return (
    <Screen>
      {/* Without the artwork, both fields and the button fit above the keyboard. */}
      <View style={styles.artwork}>{!isKeyboardVisible && <YardScene />}</View>
      <ScreenIntro title="Yardlight" message="Take turns outside. Keep the street calm." />
      <ExpiredSessionBanner />
      <InvitationBanner />
      <TextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        // The form revalidates on change only after a submit, and requestCode does not submit it.
        rules={{ ...EMAIL_FIELD_PROPS.rules, onChange: () => clearErrors('email') }}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        label="Password"
        labelAccessory={
          <TextLink label="Forgot it?" onPress={() => requestCode('resetPassword')} />
        }
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={signIn.errorMessage ?? codeRequest.errorMessage} />
      <Button label="Sign in" isBusy={signIn.isBusy} onPress={submitForm} />
      <Button
        label="E-mail me a code"
        icon={Mail}
        variant="tonal"
        isBusy={codeRequest.isBusy}
        onPress={() => requestCode('signIn')}
      />
      <View style={styles.signUpLine}>
        <Text color="textMuted">New here?</Text>
        <TextLink
          label="Create an account"
          onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
        />
      </View>
    </Screen>
  );
}
