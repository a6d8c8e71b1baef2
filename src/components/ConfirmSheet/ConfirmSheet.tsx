import { Sheet } from '../Sheet/Sheet';
import { ConfirmButtons, type Confirmation } from './ConfirmButtons';

/** Asks before an action. It is open while mounted. */
export function ConfirmSheet(props: Confirmation & { onClose(): void }) {
  const { title, message, onClose } = props;
  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      footer={<ConfirmButtons {...props} />}
    />
  );
}
