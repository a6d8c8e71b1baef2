import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Footnote } from '../../components/Footnote/Footnote';
import { StackHeader } from '../../components/Header/StackHeader';
import { HomePinPicker } from '../../components/HomePinPicker/HomePinPicker';
import { ListCard } from '../../components/ListCard/ListCard';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { TextField } from '../../components/TextField/TextField';
import { showToast } from '../../components/Toast/showToast';
import { HOUSEHOLD_NAME_FIELD_PROPS } from '../../constants/formFields';
import { usePlatform } from '../../hooks/usePlatform';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { selectHousehold } from '../../redux/selectors/household';
import type { Household } from '../../types/api';
import {
  createHomeFields,
  createPin,
  getPinStatus,
  hasCenterMoved,
  type HomePin,
} from '../../utils/homePin';

/** Null for every member but the admin, who alone is sent the coordinates. */
function getSavedPin({ homeLat, homeLng }: Household): HomePin | null {
  return homeLat === undefined || homeLng === undefined
    ? null
    : createPin({ latitude: homeLat, longitude: homeLng });
}

export function HouseholdEditorScreen() {
  const household = useAppSelector(selectHousehold);
  return household ? <HouseholdForm household={household} /> : null;
}

function HouseholdForm({ household }: { household: Household }) {
  const { locale } = usePlatform();
  const { runWrite, isBusy, errorMessage } = useWrite();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: household.name } });
  const [editedPin, setEditedPin] = useState<HomePin>();
  const savedPin = getSavedPin(household);
  const movedPin =
    savedPin && editedPin && hasCenterMoved(savedPin.camera, editedPin.camera) ? editedPin : null;
  const isRenamed = formState.isDirty;
  const hasChanges = isRenamed || movedPin !== null;
  const canSave = hasChanges && (!movedPin || getPinStatus(movedPin) === 'valid');
  const { discardSheet, leaveScreen } = useDiscardGuard(hasChanges);

  const submitForm = handleSubmit(async ({ name }) => {
    const result = await runWrite(api =>
      api.updateHousehold(household.id, {
        ...(isRenamed && { name: name.trim() }),
        ...(movedPin && createHomeFields(movedPin, locale.getTimeZone())),
      }),
    );
    if (result.ok) {
      showToast(movedPin ? 'Home pin moved' : 'Name saved');
      leaveScreen();
    }
  });

  return (
    <Screen
      header={<StackHeader title="Name and home pin" />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Save" disabled={!canSave} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <OfflineBanner />
      <TextField
        {...HOUSEHOLD_NAME_FIELD_PROPS}
        control={control}
        name="name"
        returnKeyType="done"
      />
      {savedPin ? (
        <>
          <HomePinPicker pin={editedPin ?? savedPin} onChange={setEditedPin} />
          <Footnote>
            You can move the pin 5 times in 30 days. After a move, plans follow this phone’s time
            zone.
          </Footnote>
        </>
      ) : (
        <ListCard>
          <Row
            icon={MapPin}
            title="Home pin"
            subtitle="Only your household’s admin can see and move it."
          />
        </ListCard>
      )}
      {discardSheet}
    </Screen>
  );
}
