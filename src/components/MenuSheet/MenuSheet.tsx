import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import type { Confirmation } from '../ConfirmSheet/ConfirmButtons';
import { getConfirmSheetProps } from '../ConfirmSheet/ConfirmSheet';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

export type MenuItem = { label: string; description?: string; icon: LucideIcon } & (
  { onPress(): void } | { confirmation: Confirmation }
);

interface MenuSheetProps {
  title: string;
  message?: string;
  items: MenuItem[];
  onClose(): void;
}

/** Lists actions, and asks for an item's confirmation in the same sheet. It is open while mounted. */
export function MenuSheet({ title, message, items, onClose }: MenuSheetProps) {
  const [confirmation, setConfirmation] = useState<Confirmation>();

  function selectItem(item: MenuItem) {
    if ('confirmation' in item) {
      setConfirmation(item.confirmation);
    } else {
      onClose();
      item.onPress();
    }
  }

  if (confirmation) {
    return <Sheet {...getConfirmSheetProps(confirmation, onClose)} />;
  }
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <View>
        {items.map(item => (
          <Row
            key={item.label}
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            hasChevron={false}
            isDestructive={'confirmation' in item && item.confirmation.isDestructive}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
