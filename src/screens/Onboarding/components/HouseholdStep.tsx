import dayjs from 'dayjs';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { GroupFields } from '../../../components/GroupForm/GroupFields';
import { useGroupForm } from '../../../components/GroupForm/useGroupForm';
import { HomePinPicker } from '../../../components/HomePinPicker/HomePinPicker';
import { usePlatform } from '../../../hooks/usePlatform';
import { useWrite } from '../../../hooks/useWrite';
import { useAppDispatch } from '../../../redux/hooks';
import { clearInvitation } from '../../../redux/thunks/invitations';
import type { Write } from '../../../redux/thunks/write';
import type { Household } from '../../../types/api';
import { normalizeCode } from '../../../utils/codes';
import { createDefaultPin, createHomeFields, getPinStatus } from '../../../utils/homePin';
import { useInvitationPrefill } from '../useInvitationPrefill';
import { MembershipEndBanner } from './MembershipEndBanner';
import { NameStep } from './NameStep';
import { StepLayout } from './StepLayout';

/** Holds the form and the pin while the user moves between its pages, or back to their name. */
export function HouseholdStep() {
  const dispatch = useAppDispatch();
  const { locale } = usePlatform();
  const write = useWrite();
  const { form, mode, newGroupId } = useGroupForm('create');
  const isInvited = useInvitationPrefill('household', form);
  const [pin, setPin] = useState(() => createDefaultPin(dayjs().utcOffset()));
  const [page, setPage] = useState<'displayName' | 'form' | 'pin'>('form');

  function openPage(nextPage: typeof page) {
    write.clearError();
    setPage(nextPage);
  }

  function enterHousehold(sendRequest: Write<Household>) {
    return write.runWrite(async api => {
      await sendRequest(api);
      // Before the sync: it can end onboarding, and the main app would show the invitation again.
      dispatch(clearInvitation('household'));
    });
  }

  const createHousehold = () =>
    enterHousehold(api =>
      api.createHousehold({
        id: newGroupId,
        name: form.getValues('name').trim(),
        ...createHomeFields(pin, locale.getTimeZone()),
      }),
    );

  const submitForm = form.handleSubmit(({ code }) =>
    mode === 'create'
      ? openPage('pin')
      : enterHousehold(api => api.joinHousehold({ code: normalizeCode(code) })),
  );

  if (page === 'displayName') {
    return <NameStep onSaved={() => openPage('form')} />;
  }
  if (page === 'pin') {
    return (
      <StepLayout
        key={page}
        step="household"
        title="Where is home?"
        message="We use it once, to work out which dogs are close enough to hear each other."
        onBack={() => openPage('form')}
        footer={
          <>
            <ErrorBanner message={write.errorMessage} />
            <Button
              label="Continue"
              disabled={getPinStatus(pin) !== 'valid'}
              isBusy={write.isBusy}
              onPress={createHousehold}
            />
          </>
        }
      >
        <HomePinPicker pin={pin} onChange={setPin} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      key={page}
      step="household"
      title="Your household"
      message={`Everyone in a household shares the same dogs.${isInvited ? ' We filled in the code from your invitation.' : ''}`}
      onBack={() => openPage('displayName')}
      footer={
        <>
          <ErrorBanner message={write.errorMessage} />
          <Button
            label={mode === 'create' ? 'Continue' : 'Join household'}
            isBusy={write.isBusy}
            onPress={submitForm}
          />
        </>
      }
    >
      <MembershipEndBanner />
      <GroupFields kind="household" form={form} onEdit={write.clearError} onSubmit={submitForm} />
    </StepLayout>
  );
}
