import { useRef, useState } from 'react';
import type { OtpInputRef } from 'react-native-otp-entry';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { StackHeader } from '../../components/Header/StackHeader';
import { Screen } from '../../components/Screen/Screen';
import { ScreenIntro } from '../../components/ScreenIntro/ScreenIntro';
import { Text } from '../../components/Text/Text';
import { showToast } from '../../components/Toast/showToast';
import { useWrite } from '../../hooks/useWrite';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { signInWithCode } from '../../redux/thunks/session';
import { RESEND_INTERVAL_MS } from '../../services/ensureEmailCode';
import { EMAIL_CODE_LENGTH, parseEmailCodeInput } from '../../utils/emailCode';
import { CodeInput } from './components/CodeInput';
import { ResendButton } from './components/ResendButton';

export function EmailCodeScreen({ route }: RootScreenProps<'EmailCode'>) {
  const { email, purpose, resendDelayMs } = route.params;
  const dispatch = useAppDispatch();
  const verification = useWrite();
  const resend = useWrite();
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  function updateCode(nextCode: string) {
    setCode(nextCode);
    inputRef.current?.setValue(nextCode);
  }

  async function verifyCode(completeCode: string) {
    resend.clearError();
    const result = await verification.runWrite(() =>
      dispatch(signInWithCode({ email, code: completeCode }, purpose)),
    );
    if (!result.ok && result.errorCode === 'incorrect_code') {
      updateCode('');
    }
  }

  function handleTextChange(text: string) {
    const nextCode = parseEmailCodeInput(text, code);
    if (verification.isBusy || nextCode === code) {
      return;
    }
    verification.clearError();
    updateCode(nextCode);
    if (nextCode.length === EMAIL_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  async function resendCode() {
    verification.clearError();
    const result = await resend.runWrite(api => api.requestEmailCode({ email }));
    if (result.ok) {
      updateCode('');
      setResendCount(resendCount + 1);
      showToast('We sent a new code');
    }
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label="Continue"
          disabled={code.length < EMAIL_CODE_LENGTH}
          isBusy={verification.isBusy}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <ScreenIntro
        title="Check your e-mail"
        message={
          <>
            Enter the code we sent to <Text variant="label">{email}</Text>.
          </>
        }
      />
      <CodeInput ref={inputRef} onChangeText={handleTextChange} />
      <ErrorBanner message={verification.errorMessage ?? resend.errorMessage} />
      <Text variant="caption" color="textMuted">
        A code works for 10 minutes and 5 tries. If it hasn’t arrived, look in your spam folder.
      </Text>
      <ResendButton
        key={resendCount}
        delayMs={resendCount === 0 ? resendDelayMs : RESEND_INTERVAL_MS}
        isBusy={resend.isBusy}
        onPress={resendCode}
      />
    </Screen>
  );
}
