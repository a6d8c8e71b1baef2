/** open is a press on the notification itself. */
export type NotificationAction = 'open' | 'bringIn' | 'extendOuting' | 'letOut' | 'checkConflicts';

interface NotificationButton {
  action: NotificationAction;
  label: string;
  /** An action that can end in the conflict sheet must open the app from the start. */
  opensApp: boolean;
}

const BRING_IN: NotificationButton = { action: 'bringIn', label: 'Bring in', opensApp: false };

/** iOS needs every combination of buttons and labels declared in advance, as a category. */
export const CATEGORY_BUTTONS = {
  oneDogOut: [BRING_IN],
  twoDogsOut: [{ ...BRING_IN, label: 'Bring both in' }],
  manyDogsOut: [{ ...BRING_IN, label: 'Bring all in' }],
  stillOut: [BRING_IN, { action: 'extendOuting', label: 'Still out', opensApp: false }],
  letOut: [{ action: 'letOut', label: 'Let out', opensApp: true }],
  waitExpired: [{ action: 'checkConflicts', label: 'Check again', opensApp: true }],
} satisfies Record<string, NotificationButton[]>;

export type NotificationCategory = keyof typeof CATEGORY_BUTTONS;

export function getButtons(category: NotificationCategory | undefined): NotificationButton[] {
  return category ? CATEGORY_BUTTONS[category] : [];
}
