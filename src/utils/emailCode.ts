import { normalizeCode } from './codes';

export type EmailCodePurpose = 'signIn' | 'resetPassword';

export const EMAIL_CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${EMAIL_CODE_LENGTH}}`);

/** Returns the digits to show after an edit. A pasted complete code replaces previousCode. */
export function parseEmailCodeInput(inputText: string, previousCode: string): string {
  const insertedText = inputText.startsWith(previousCode)
    ? inputText.slice(previousCode.length)
    : inputText;
  const pastedCode = COMPLETE_CODE_PATTERN.exec(normalizeCode(insertedText))?.[0];
  return pastedCode ?? inputText.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
