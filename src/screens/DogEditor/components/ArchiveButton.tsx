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
          message={`This ends any outing, and hides ${dog.name} and their plans from Home, Schedule and your neighbors. You can restore them from Household.`}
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
