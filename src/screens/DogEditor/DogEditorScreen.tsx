import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { CharacterCounter } from '../../components/CharacterCounter/CharacterCounter';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { StackHeader } from '../../components/Header/StackHeader';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Screen } from '../../components/Screen/Screen';
import { TextField } from '../../components/TextField/TextField';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectDog } from '../../redux/selectors/household';
import { INPUT_LIMITS } from '../../types/limits.generated';
import { createLengthRules } from '../../utils/formRules';
import { ArchiveButton } from './components/ArchiveButton';
import { ArchivedCard } from './components/ArchivedCard';
import { AvatarPicker } from './components/AvatarPicker';
import { ReactivityField } from './components/ReactivityField';
import { useDogForm } from './useDogForm';

const { name: NAME_LIMITS, notes: NOTES_LIMITS } = INPUT_LIMITS.CreateDogRequest;
const NAME_RULES = createLengthRules(NAME_LIMITS, 'Enter your dog’s name');
const NOTES_RULES = createLengthRules(NOTES_LIMITS);

export function DogEditorScreen({ route }: RootScreenProps<'DogEditor'>) {
  const dogId = route.params?.dogId;
  const dog = useAppSelector(state => (dogId ? selectDog(state, dogId) : undefined));
  const { control, submitForm, isBusy, errorMessage, discardSheet, leaveScreen } = useDogForm(dog);
  const notes = useWatch({ control, name: 'notes' });
  return (
    <Screen
      header={<StackHeader title={dog ? `Edit ${dog.name}` : 'Add a dog'} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Save" isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <OfflineBanner />
      {dog?.archived && <ArchivedCard dog={dog} />}
      <AvatarPicker control={control} />
      <TextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ReactivityField control={control} />
      <TextField
        control={control}
        name="notes"
        rules={NOTES_RULES}
        label="Notes"
        hint="only your household sees these"
        labelAccessory={<CharacterCounter text={notes} maxLength={NOTES_LIMITS.maxLength} />}
        placeholder="Optional"
        multiline
      />
      {dog && <ArchiveButton dog={dog} onArchived={leaveScreen} />}
      {discardSheet}
    </Screen>
  );
}
