import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { TextField } from '../../../components/TextField/TextField';
import { useWrite } from '../../../hooks/useWrite';
import type { Circle, UpdateCircleRequest } from '../../../types/api';
import { INPUT_LIMITS } from '../../../types/limits.generated';
import { createLengthRules } from '../../../utils/formRules';

const NAME_RULES = createLengthRules(INPUT_LIMITS.UpdateCircleRequest.name);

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
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Circle name"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <ErrorBanner message={errorMessage} />
      <Button label="Save name" isBusy={isBusy} onPress={saveName} />
    </>
  );
}
