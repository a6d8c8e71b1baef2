import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { GroupFields } from '../../../components/GroupForm/GroupFields';
import { useCircleForm } from '../../../components/GroupForm/useCircleForm';
import { announceAddedCircle } from '../../../hooks/useOpenAddedCircle';
import { useAppDispatch } from '../../../redux/hooks';
import { circleStepSkipped } from '../../../redux/slices/onboardingSlice';
import { clearInvitation } from '../../../redux/thunks/invitations';
import { useInvitationPrefill } from '../useInvitationPrefill';
import { StepLayout } from './StepLayout';

export function CircleStep() {
  const dispatch = useAppDispatch();
  const { fieldProps, errorMessage, buttonProps } = useCircleForm({
    mode: 'create',
    onSuccess: announceAddedCircle,
  });
  const isInvited = useInvitationPrefill('circle', fieldProps.form);

  function skipStep() {
    dispatch(clearInvitation('circle'));
    dispatch(circleStepSkipped());
  }

  return (
    <StepLayout
      step="circle"
      title="Your neighbors"
      message={`Households in a circle see when each other’s dogs are out.${isInvited ? ' We filled in the code from your invitation.' : ''}`}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button {...buttonProps} />
          <Button
            label="Skip for now"
            variant="text"
            size="compact"
            disabled={buttonProps.isBusy}
            onPress={skipStep}
          />
        </>
      }
    >
      <GroupFields {...fieldProps} />
    </StepLayout>
  );
}
