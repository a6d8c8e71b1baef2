export const INVITE_CODE_LENGTHS = { household: 6, circle: 8 } as const;

export type InvitationKind = keyof typeof INVITE_CODE_LENGTHS;

export interface Invitation {
  kind: InvitationKind;
  code: string;
}

/** Normalizes an invite or e-mail code. Pasted text can hold typographic dashes and zero-width marks. */
export function normalizeCode(input: string): string {
  return input.replace(/[\s\u200b-\u2015-]/g, '').toUpperCase();
}

/** Splits a complete code in half for display: "K7MQ 4XPD", "R4T 9WB". */
export function formatCode(code: string): string {
  const middleIndex = Math.ceil(code.length / 2);
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}
