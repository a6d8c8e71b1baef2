import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useOpenAddedCircle } from '../../hooks/useOpenAddedCircle';
import { useWrite } from '../../hooks/useWrite';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectCircles } from '../../redux/selectors/circles';
import { selectHousehold } from '../../redux/selectors/household';
import { selectPendingInvitation } from '../../redux/selectors/preferences';
import { circleSelected, invitationCleared } from '../../redux/slices/preferencesSlice';
import { formatCode } from '../../utils/codes';
import { Button } from '../Button/Button';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { PinPrivacyRow } from '../HomePinPicker/PinPrivacyRow';
import { ListCard } from '../ListCard/ListCard';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

interface InvitationProps {
  code: string;
  householdName: string;
  onClose(): void;
}

/** Presents the pending invitation to a user who has a household. */
export function InvitationSheet() {
  const dispatch = useAppDispatch();
  const invitation = useAppSelector(selectPendingInvitation);
  const household = useAppSelector(selectHousehold);
  const circles = useAppSelector(selectCircles);
  if (!invitation || !household) {
    return null;
  }
  const { kind, code } = invitation;
  const closeSheet = () => dispatch(invitationCleared());

  const ownGroup = [household, ...circles].find(group => group.inviteCode === code);
  if (ownGroup) {
    return (
      <Sheet
        title={`You’re already in ${ownGroup.name}`}
        message="This is your own invitation. Send it to anyone you’d like to join."
        onClose={closeSheet}
        footer={<Button label="Got it" onPress={closeSheet} />}
      />
    );
  }
  const KindSheet = kind === 'circle' ? CircleInvitationSheet : HouseholdInvitationSheet;
  return <KindSheet key={code} code={code} householdName={household.name} onClose={closeSheet} />;
}

function CircleInvitationSheet({ code, householdName, onClose }: InvitationProps) {
  const { runWrite, isBusy, errorMessage } = useWrite();
  const dispatch = useAppDispatch();
  const openAddedCircle = useOpenAddedCircle();

  async function joinCircle() {
    const result = await runWrite(api => api.joinCircle({ code }));
    if (result.ok) {
      onClose();
      dispatch(circleSelected(result.value.id));
      openAddedCircle(result.value, 'join');
    }
  }

  return (
    <Sheet
      title="Join this circle?"
      message={`Your invitation’s code is ${formatCode(code)}.`}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Join circle" isBusy={isBusy} onPress={joinCircle} />
          <Button label="Not now" variant="outline" disabled={isBusy} onPress={onClose} />
        </>
      }
    >
      <ListCard isInset>
        <Row
          icon={UsersRound}
          title={`You join as ${householdName}`}
          subtitle="Neighbors see your dogs, their plans and when they’re out."
        />
        <PinPrivacyRow />
      </ListCard>
    </Sheet>
  );
}

function HouseholdInvitationSheet({ code, householdName, onClose }: InvitationProps) {
  const navigation = useNavigation();

  function openHousehold() {
    onClose();
    navigation.navigate('Tabs', { screen: 'Household' }, { pop: true });
  }

  return (
    <Sheet
      title="You already have a household"
      message={`You can be in one household at a time, and yours is ${householdName}. To move to another, leave it first, then enter the code ${formatCode(code)}.`}
      onClose={onClose}
      footer={
        <>
          <Button label="Got it" onPress={onClose} />
          <Button label="Open Household" variant="outline" onPress={openHousehold} />
        </>
      }
    />
  );
}
