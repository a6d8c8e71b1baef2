import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Footnote } from '../../components/Footnote/Footnote';
import { StackHeader } from '../../components/Header/StackHeader';
import { ListCard } from '../../components/ListCard/ListCard';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { TextField } from '../../components/TextField/TextField';
import { DISPLAY_NAME_FIELD_PROPS } from '../../constants/formFields';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/household';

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
      <OfflineBanner />
      <TextField
        {...DISPLAY_NAME_FIELD_PROPS}
        control={control}
        name="displayName"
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
