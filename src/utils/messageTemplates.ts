import type { MessageTemplate } from '../types/api';

interface TemplateMessage {
  template: MessageTemplate;
  text: string;
}

const WAIT_MESSAGE: TemplateMessage = {
  template: 'waitTenMinutes',
  text: 'Could you wait 10 minutes?',
};

/**
 * A direct message is usually a request to wait, so that template then comes first. Further dogs
 * come last, so that ten of them do not push the other templates out of reach.
 */
export function listTemplateMessages(dogNames: string[], isDirect: boolean): TemplateMessage[] {
  const letOutMessages = Array.from(new Set(dogNames), (name): TemplateMessage => ({
    template: 'lettingOut',
    text: `Letting ${name} out now`,
  }));
  const leadingMessages = [...letOutMessages.slice(0, 1), WAIT_MESSAGE];
  return [
    ...(isDirect ? leadingMessages.reverse() : leadingMessages),
    { template: 'allClear', text: 'All clear, dogs are in' },
    { template: 'thanks', text: 'Thanks!' },
    ...letOutMessages.slice(1),
  ];
}

/** Appends templateText to draftText, in place of any of templateMessages that ends it. */
export function insertTemplate(
  draftText: string,
  templateText: string,
  templateMessages: TemplateMessage[],
): string {
  const previousMessage = templateMessages.find(({ text }) => draftText.endsWith(text));
  const typedText = previousMessage ? draftText.slice(0, -previousMessage.text.length) : draftText;
  return `${typedText.trimEnd()} ${templateText}`.trimStart();
}
