import { Sheet } from '../Sheet/Sheet';
import { ConfirmButtons, type Confirmation } from './ConfirmButtons';

/** For a flow that must keep one Sheet mounted across its steps. */
export function getConfirmSheetProps(confirmation: Confirmation, onClose: () => void) {
  const { title, message } = confirmation;
  return {
    title,
    message,
    onClose,
    footer: <ConfirmButtons {...confirmation} onClose={onClose} />,
  };
}

/** Asks before an action. It is open while mounted. */
export function ConfirmSheet({ onClose, ...confirmation }: Confirmation & { onClose(): void }) {
  return <Sheet {...getConfirmSheetProps(confirmation, onClose)} />;
}
