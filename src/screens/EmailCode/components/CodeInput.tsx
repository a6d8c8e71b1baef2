import type { Ref } from 'react';
import { Platform } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { EMAIL_CODE_LENGTH } from '../../../utils/emailCode';
import { createCodeInputStyles } from '../EmailCodeScreen.styles';

interface CodeInputProps {
  /** The cells show only what is passed to the ref's setValue. */
  ref: Ref<OtpInputRef>;
  /** Receives the text as it was typed or pasted. */
  onChangeText(text: string): void;
}

export function CodeInput({ ref, onChangeText }: CodeInputProps) {
  const { colors, isDark } = useTheme();
  const theme = useStyles(createCodeInputStyles);
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={EMAIL_CODE_LENGTH}
      focusColor={colors.primary}
      // The library's blinking caret ignores the reduced-motion setting.
      hideStick
      theme={theme}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      textInputProps={{
        'aria-label': `${EMAIL_CODE_LENGTH}-digit code`,
        // The library's Android default asks for a code from an SMS.
        autoComplete: Platform.OS === 'android' ? 'email-otp' : 'one-time-code',
        keyboardAppearance: isDark ? 'dark' : 'light',
        // The library's limit and handler would truncate or discard a pasted "123 456".
        maxLength: undefined,
        onChangeText,
      }}
    />
  );
}
