import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet/ConfirmSheet';
import type { Dog } from '../../../types/api';

export function ArchiveButton({ dog, onArchived }: { dog: Dog; onArchived(): void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {!dog.archived && (
        <Button
          label={`Archive ${dog.name}`}
          variant="destructiveText"
          size="compact"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Archive ${dog.name}?`}
          message={`${dog.name} disappears from Home and from your circles, along with any plans and trigger dogs, and a running outing ends. You can restore ${dog.name} from Household.`}
          confirmLabel="Archive"
          isDestructive
          onConfirm={api => api.updateDog(dog.id, { archived: true })}
          onSuccess={onArchived}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
