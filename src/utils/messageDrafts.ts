const SEPARATOR = '/';

/** The key includes recipientId so that a direct message is never restored as one to everyone. */
export function getDraftKey(circleId: string, recipientId?: string): string {
  return recipientId ? `${circleId}${SEPARATOR}${recipientId}` : circleId;
}

export function findDraftRecipientId(
  drafts: Partial<Record<string, string>>,
  circleId: string,
): string | undefined {
  const prefix = `${circleId}${SEPARATOR}`;
  return Object.keys(drafts)
    .find(key => key.startsWith(prefix) && drafts[key]?.trim())
    ?.slice(prefix.length);
}
