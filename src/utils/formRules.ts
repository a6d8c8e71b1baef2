import { INPUT_LIMITS } from '../types/limits.generated';
import { INVITE_CODE_LENGTHS, normalizeCode, type InvitationKind } from './codes';
import { countCharacters, countUtf8Bytes } from './text';

/** The `rules` of a react-hook-form text field. validate returns true or the error message. */
interface TextRules {
  validate(value: string): true | string;
}

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

/** Builds rules from an entry of INPUT_LIMITS. emptyMessage is for a required field left blank. */
export function createLengthRules(
  { minLength = 0, maxLength }: LengthLimits,
  emptyMessage = 'Enter a name',
): TextRules {
  return {
    validate(value) {
      const length = countCharacters(value);
      if (length < minLength) {
        return length === 0 ? emptyMessage : `Use at least ${minLength} characters`;
      }
      return length <= maxLength || `Use at most ${maxLength} characters`;
    },
  };
}

export function createInviteCodeRules(kind: InvitationKind): TextRules {
  const otherKind = kind === 'circle' ? 'household' : 'circle';
  const lengthMessage = `A ${kind} code has ${INVITE_CODE_LENGTHS[kind]} characters`;
  return {
    validate(value) {
      const { length } = normalizeCode(value);
      if (length === INVITE_CODE_LENGTHS[otherKind]) {
        return `That looks like a ${otherKind} code. ${lengthMessage}.`;
      }
      return length === INVITE_CODE_LENGTHS[kind] || lengthMessage;
    },
  };
}

export const EMAIL_RULES: TextRules = {
  validate(value) {
    const email = value.trim();
    if (email === '') {
      return 'Enter your e-mail address';
    }
    const isValid =
      countCharacters(email) <= INPUT_LIMITS.SignUpRequest.email.maxLength &&
      /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
    return isValid || 'Enter an e-mail address like name@example.com';
  },
};

export const CURRENT_PASSWORD_RULES: TextRules = {
  validate: value => value !== '' || 'Enter your password',
};

/** A password is not trimmed, and its upper limit is bcrypt's, in bytes. */
export const NEW_PASSWORD_RULES: TextRules = {
  validate(value) {
    const { minLength, maxLength } = INPUT_LIMITS.SignUpRequest.password;
    if (Array.from(value).length < minLength) {
      return `Use at least ${minLength} characters`;
    }
    return (
      countUtf8Bytes(value) <= maxLength ||
      `Use at most ${maxLength} characters, or fewer with accents or emoji`
    );
  },
};
