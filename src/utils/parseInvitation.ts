import { INVITE_CODE_LENGTHS, normalizeCode, type Invitation } from './codes';

const LINK_PATTERN = /\/join\/(circle|household)\/([a-z\d-]+)/i;

/** Finds an app link or a server link anywhere in text. Returns null without a complete code. */
export function parseInvitation(text: string): Invitation | null {
  const match = LINK_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const kind = match[1].toLowerCase() === 'circle' ? 'circle' : 'household';
  const code = normalizeCode(match[2]);
  return code.length === INVITE_CODE_LENGTHS[kind] ? { kind, code } : null;
}
