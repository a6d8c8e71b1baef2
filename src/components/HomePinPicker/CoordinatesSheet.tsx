import { useForm } from 'react-hook-form';
import type { Coordinates } from '../../platform/types';
import { parseCoordinates } from '../../utils/parseCoordinates';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';

interface CoordinatesSheetProps {
  onSubmit(coordinates: Coordinates): void;
  onClose(): void;
}

export function CoordinatesSheet({ onSubmit, onClose }: CoordinatesSheetProps) {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { text: '' } });

  const submitForm = handleSubmit(({ text }) => {
    const result = parseCoordinates(text);
    if (result.status === 'parsed') {
      onSubmit(result.coordinates);
      onClose();
    } else {
      setError('text', { message: result.message });
    }
  });

  return (
    <Sheet
      title="Paste coordinates"
      message="In your map app, press and hold on your home, then copy the two numbers or the full Plus Code."
      onClose={onClose}
      footer={<Button label="Place pin" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="text"
        label="Coordinates or Plus Code"
        placeholder="45.5231, -122.6412"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
