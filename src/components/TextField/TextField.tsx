import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { createFieldStyles } from './TextField.styles';

interface TextFieldProps<Values extends FieldValues, Name extends FieldPathByValue<Values, string>>
  extends
    Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'>,
    Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> {
  label: string;
  /** Follows the label in muted text. */
  hint?: string;
  /** A TextLink or a counter, at the end of the label's line. */
  labelAccessory?: ReactNode;
}

/** A labeled text input bound to a react-hook-form field, with its error below it. */
export function TextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  label,
  hint,
  labelAccessory,
  secureTextEntry = false,
  style,
  ...inputProps
}: TextFieldProps<Values, Name>) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createFieldStyles);
  const { field, fieldState } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useVoiceOverAnnouncement(fieldState.error?.message);

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label" style={styles.fill}>
          {label}
          {hint ? <Text variant="detail" color="textMuted">{` · ${hint}`}</Text> : null}
        </Text>
        {labelAccessory}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          fieldState.invalid && styles.invalidBox,
        ]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          secureTextEntry={secureTextEntry && !isRevealed}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[
            styles.input,
            styles.boxPadding,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {fieldState.error && (
        <Text role="alert" aria-live="polite" variant="caption" color="error" style={styles.error}>
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}
