import Archive from 'lucide-react-native/icons/archive';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { StatusCard } from '../../../components/StatusCard/StatusCard';
import { useDogRestore } from '../../../hooks/useDogRestore';
import type { Dog } from '../../../types/api';

export function ArchivedCard({ dog }: { dog: Dog }) {
  const { restoreDog, restoringDogId, errorMessage } = useDogRestore();
  return (
    <StatusCard
      tone="neutral"
      icon={Archive}
      title="Archived"
      message={`${dog.name} is hidden from Home and from your circles.`}
    >
      <ErrorBanner message={errorMessage} />
      <Button
        label={`Restore ${dog.name}`}
        variant="surface"
        size="compact"
        isBusy={dog.id === restoringDogId}
        onPress={() => restoreDog(dog)}
      />
    </StatusCard>
  );
}
