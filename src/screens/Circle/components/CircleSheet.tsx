import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';
import type { Confirmation } from '../../../components/ConfirmSheet/ConfirmButtons';
import { getConfirmSheetProps } from '../../../components/ConfirmSheet/ConfirmSheet';
import { Row } from '../../../components/Row/Row';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOrganizer, selectNeighbors } from '../../../redux/selectors/circles';
import { selectHouseholdId } from '../../../redux/selectors/household';
import type { Circle } from '../../../types/api';
import { createLeaveConfirmation, createNewCodeConfirmation } from '../confirmations';
import { CircleSwitcher } from './CircleSwitcher';
import { RenameCircleForm } from './RenameCircleForm';

interface CircleSheetProps {
  circle: Circle;
  onClose(): void;
}

/** Switches circles and manages the selected one. Every step replaces the content of one Sheet. */
export function CircleSheet({ circle, onClose }: CircleSheetProps) {
  const navigation = useNavigation();
  const householdId = useAppSelector(selectHouseholdId);
  const isOrganizer = useAppSelector(state => selectIsOrganizer(state, circle));
  const neighbors = useAppSelector(selectNeighbors);
  const [isRenaming, setIsRenaming] = useState(false);
  const [confirmation, setConfirmation] = useState<Confirmation>();

  if (confirmation) {
    return <Sheet {...getConfirmSheetProps(confirmation, onClose)} />;
  }
  if (isRenaming) {
    return (
      <Sheet title="Rename circle" onClose={onClose}>
        <RenameCircleForm circle={circle} onSaved={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Your circles" onClose={onClose}>
      <CircleSwitcher selectedCircleId={circle.id} onSelect={onClose} />
      <SectionHeader variant="overline" title={`Manage ${circle.name}`} />
      <View>
        {isOrganizer && (
          <>
            <Row icon={Pencil} title="Rename circle" onPress={() => setIsRenaming(true)} />
            <Row
              icon={RefreshCw}
              title="Get a new code"
              onPress={() => setConfirmation(createNewCodeConfirmation(circle))}
            />
            <Row
              icon={Flag}
              title="Reported messages"
              onPress={() => navigation.navigate('Reports', { circleId: circle.id })}
            />
          </>
        )}
        {householdId ? (
          <Row
            icon={LogOut}
            title="Leave circle"
            isDestructive
            onPress={() => setConfirmation(createLeaveConfirmation(circle, householdId, neighbors))}
          />
        ) : null}
      </View>
    </Sheet>
  );
}
