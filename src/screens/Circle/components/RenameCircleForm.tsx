import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { TextField } from '../../../components/TextField/TextField';
import { CIRCLE_NAME_FIELD_PROPS } from '../../../constants/formFields';
import { useWrite } from '../../../hooks/useWrite';
import type { Circle, UpdateCircleRequest } from '../../../types/api';

interface RenameCircleFormProps {
  circle: Circle;
  onSaved(): void;
}

export function RenameCircleForm({ circle, onSaved }: RenameCircleFormProps) {
  const { runWrite, isBusy, errorMessage } = useWrite();
  const { control, handleSubmit } = useForm<UpdateCircleRequest>({
    defaultValues: { name: circle.name },
  });

  const saveName = handleSubmit(async values => {
    const result = await runWrite(api => api.updateCircle(circle.id, values));
    if (result.ok) {
      onSaved();
    }
  });

  return (
    <>
      <TextField
        {...CIRCLE_NAME_FIELD_PROPS}
        control={control}
        name="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <ErrorBanner message={errorMessage} />
      <Button label="Save name" isBusy={isBusy} onPress={saveName} />
    </>
  );
}
