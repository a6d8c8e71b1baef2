import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';

export function AddCircleButtons() {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        label="Enter a code"
        variant="tonal"
        size="compact"
        onPress={() => navigation.navigate('AddCircle', { mode: 'join' })}
      />
      <Button
        label="Create a circle"
        variant="outline"
        size="compact"
        onPress={() => navigation.navigate('AddCircle', { mode: 'create' })}
      />
    </ButtonRow>
  );
}
