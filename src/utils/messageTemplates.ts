import type { MessageTemplate } from '../types/api';

export interface TemplateMessage {
  template: MessageTemplate;
  text: string;
}

const WAIT_MESSAGE: TemplateMessage = {
  template: 'waitTenMinutes',
  text: 'Could you wait 10 minutes?',
};

/** A direct message is usually a request to wait, so that template then comes first. */
export function listTemplateMessages(dogNames: string[], isDirect: boolean): TemplateMessage[] {
  const letOutMessages = Array.from(new Set(dogNames), (name): TemplateMessage => ({
    template: 'lettingOut',
    text: `Letting ${name} out now`,
  }));
  return [
    ...(isDirect ? [WAIT_MESSAGE, ...letOutMessages] : [...letOutMessages, WAIT_MESSAGE]),
    { template: 'allClear', text: 'All clear, dogs are in' },
    { template: 'thanks', text: 'Thanks!' },
  ];
}
