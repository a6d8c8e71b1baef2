import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { Confirmation } from '../../../components/ConfirmSheet/ConfirmButtons';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import { Row } from '../../../components/Row/Row';

interface ConfirmationRowProps {
  icon: LucideIcon;
  title: string;
  confirmation: Confirmation;
}

/** A row that asks before it runs its action. */
export function ConfirmationRow({ icon, title, confirmation }: ConfirmationRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        isDestructive={confirmation.isDestructive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ConfirmSheet {...confirmation} onClose={() => setIsOpen(false)} />}
    </>
  );
}
