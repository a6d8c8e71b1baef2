import { Button } from '../../components/Button/Button';
import { useDiscardGuard } from '../../components/DiscardGuard/useDiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { GroupFields } from '../../components/GroupForm/GroupFields';
import { useCircleForm } from '../../components/GroupForm/useCircleForm';
import { StackHeader } from '../../components/Header/StackHeader';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { useOpenAddedCircle } from '../../hooks/useOpenAddedCircle';
import type { RootScreenProps } from '../../navigation/types';

export function AddCircleScreen({ route }: RootScreenProps<'AddCircle'>) {
  const openAddedCircle = useOpenAddedCircle();
  const { fieldProps, errorMessage, buttonProps } = useCircleForm({
    ...route.params,
    onSuccess(circle, mode) {
      leaveScreen();
      openAddedCircle(circle, mode);
    },
  });
  const { dirtyFields } = fieldProps.form.formState;
  const { discardSheet, leaveScreen } = useDiscardGuard(
    Boolean(dirtyFields.name || dirtyFields.code),
  );

  return (
    <Screen
      header={<StackHeader title="Add a circle" />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button {...buttonProps} />
        </>
      }
    >
      <Text color="textMuted">
        Households in a circle see when each other’s dogs are out, and only a rough distance.
      </Text>
      <OfflineBanner />
      <GroupFields {...fieldProps} />
      {discardSheet}
    </Screen>
  );
}
