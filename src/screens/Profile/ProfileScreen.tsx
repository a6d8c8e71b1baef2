import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Footnote } from '../../components/Footnote/Footnote';
import { StackHeader } from '../../components/Header/StackHeader';
import { ListCard } from '../../components/ListCard/ListCard';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { TextField } from '../../components/TextField/TextField';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/household';
import { INPUT_LIMITS } from '../../types/limits.generated';
import { createLengthRules } from '../../utils/formRules';

const DISPLAY_NAME_RULES = createLengthRules(INPUT_LIMITS.UpdateUserRequest.displayName);

export function ProfileScreen() {
  const user = useAppSelector(selectUser);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);
  const { runWrite, isBusy, errorMessage } = useWrite();

  const submitForm = handleSubmit(async ({ displayName }) => {
    const result = await runWrite(api => api.updateUser({ displayName: displayName.trim() }));
    if (result.ok) {
      leaveScreen();
    }
  });

  return (
    <Screen
      header={<StackHeader title="Profile" />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Save" isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <TextField
        control={control}
        name="displayName"
        rules={DISPLAY_NAME_RULES}
        label="Display name"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Footnote>Your household sees this name, and neighbors see it on your messages.</Footnote>
      <SectionHeader title="Sign-in" variant="overline" />
      {user && (
        <ListCard>
          <Row icon={Mail} title={user.email} subtitle="Neighbors never see this" />
        </ListCard>
      )}
      {discardSheet}
    </Screen>
  );
}
