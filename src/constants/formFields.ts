import { INPUT_LIMITS } from '../types/limits.generated';
import {
  createLengthRules,
  CURRENT_PASSWORD_RULES,
  EMAIL_RULES,
  NEW_PASSWORD_RULES,
} from '../utils/formRules';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  label: 'E-mail',
  rules: EMAIL_RULES,
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with the username field, not with an e-mail field.
  textContentType: 'username',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  rules: CURRENT_PASSWORD_RULES,
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  hint: `at least ${INPUT_LIMITS.SignUpRequest.password.minLength} characters`,
  rules: NEW_PASSWORD_RULES,
  secureTextEntry: true,
  autoComplete: 'new-password',
  returnKeyType: 'go',
} as const;

export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Display name',
  rules: createLengthRules(INPUT_LIMITS.UpdateUserRequest.displayName),
  autoCapitalize: 'words',
  autoComplete: 'given-name',
  autoCorrect: false,
} as const;

export const HOUSEHOLD_NAME_FIELD_PROPS = {
  label: 'Household name',
  hint: 'neighbors see it',
  placeholder: 'The Parkers, or Blue House',
  rules: createLengthRules(INPUT_LIMITS.CreateHouseholdRequest.name),
  autoCapitalize: 'words',
  autoComplete: 'off',
} as const;

export const CIRCLE_NAME_FIELD_PROPS = {
  label: 'Circle name',
  placeholder: 'Your street or building',
  rules: createLengthRules(INPUT_LIMITS.CreateCircleRequest.name),
  autoCapitalize: 'words',
  autoComplete: 'off',
} as const;
