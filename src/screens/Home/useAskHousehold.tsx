import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DogAvatar } from '../../components/DogAvatar/DogAvatar';
import type { DogAppearance } from '../../components/DogAvatar/DogFace';
import { Row } from '../../components/Row/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { joinNames } from '../../utils/text';
import { ExpandableListCard } from './components/ExpandableListCard';

interface RecipientDog extends DogAppearance {
  name: string;
  householdId: string;
  householdName: string;
}

/**
 * "Ask them": opens Messages addressed to the household of dogs. With several households,
 * pickerSheet asks which one first. It is a bare Sheet, so it can replace the caller's own.
 */
export function useAskHousehold(dogs: RecipientDog[], onNavigate?: () => void) {
  const navigation = useNavigation();
  const [pickerDogs, setPickerDogs] = useState<RecipientDog[] | null>(null);

  function openMessages(toHouseholdId: string) {
    setPickerDogs(null);
    onNavigate?.();
    navigation.navigate('Messages', { toHouseholdId });
  }

  function askHousehold() {
    if (groupByHousehold(dogs).length === 1) {
      openMessages(dogs[0].householdId);
    } else {
      // The picker keeps this list, so a sync cannot move a row during the choice.
      setPickerDogs(dogs);
    }
  }

  function renderHousehold(householdDogs: RecipientDog[]) {
    const [firstDog] = householdDogs;
    return (
      <Row
        key={firstDog.householdId}
        leading={<DogAvatar dog={firstDog} />}
        title={firstDog.householdName}
        subtitle={joinNames(householdDogs.map(dog => dog.name))}
        onPress={() => openMessages(firstDog.householdId)}
      />
    );
  }

  const pickerSheet = pickerDogs && (
    <Sheet
      title="Who do you want to ask?"
      message="Only that household will see your message."
      onClose={() => setPickerDogs(null)}
    >
      <ExpandableListCard
        items={groupByHousehold(pickerDogs)}
        renderItem={renderHousehold}
        isInset
      />
    </Sheet>
  );
  return { askHousehold, pickerSheet };
}

function groupByHousehold(dogs: RecipientDog[]): RecipientDog[][] {
  const groups = new Map<string, RecipientDog[]>();
  for (const dog of dogs) {
    groups.set(dog.householdId, [...(groups.get(dog.householdId) ?? []), dog]);
  }
  return Array.from(groups.values());
}
