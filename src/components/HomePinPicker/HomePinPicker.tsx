import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import { applyCamera, createPin, type HomePin } from '../../utils/homePin';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { ListCard } from '../ListCard/ListCard';
import { CoordinatesSheet } from './CoordinatesSheet';
import { LocationFailureBanner } from './LocationFailureBanner';
import { PinMap } from './PinMap';
import { PinPrivacyRow } from './PinPrivacyRow';
import { PinStatusBanner } from './PinStatusBanner';
import { useDeviceLocation } from './useDeviceLocation';

interface HomePinPickerProps {
  pin: HomePin;
  onChange(pin: HomePin): void;
}

/** Places the home pin from the device's location, pasted coordinates or the map. */
export function HomePinPicker({ pin, onChange }: HomePinPickerProps) {
  const { MapView } = usePlatform();
  const { isLocating, failure, requestLocation, cancelRequest } = useDeviceLocation(onChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function placePin(placedPin: HomePin) {
    cancelRequest();
    onChange(placedPin);
  }

  return (
    <>
      {MapView && (
        <PinMap
          MapView={MapView}
          camera={pin.camera}
          onCameraChange={camera => placePin(applyCamera(pin, camera))}
        />
      )}
      {failure ? <LocationFailureBanner failure={failure} /> : <PinStatusBanner pin={pin} />}
      <ButtonRow>
        <Button
          label="Use my location"
          icon={LocateFixed}
          variant="tonal"
          size="compact"
          isBusy={isLocating}
          onPress={requestLocation}
        />
        <Button
          label="Paste coordinates"
          variant="outline"
          size="compact"
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      <ListCard>
        <PinPrivacyRow />
      </ListCard>
      {isSheetOpen && (
        <CoordinatesSheet
          onSubmit={coordinates => placePin(createPin(coordinates))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
