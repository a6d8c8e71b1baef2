import { useWrite } from '../../hooks/useWrite';
import type { Write } from '../../redux/thunks/write';
import { Button } from '../Button/Button';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';

export interface Confirmation {
  title: string;
  /** Says what will happen, or what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: Write<unknown>;
  onSuccess?(): void;
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onSuccess,
  onClose,
}: Confirmation & { onClose(): void }) {
  const { runWrite, isBusy, errorMessage } = useWrite();

  async function handleConfirm() {
    const result = await runWrite(onConfirm);
    if (result.ok) {
      onClose();
      onSuccess?.();
    }
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} variant="outline" onPress={onClose} />
    </>
  );
}
