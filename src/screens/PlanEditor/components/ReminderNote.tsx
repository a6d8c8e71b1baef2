import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { TextLink } from '../../../components/TextLink/TextLink';
import { REMINDER_LEAD_TIME_MIN } from '../../../constants/durations';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/rootReducer';
import { selectUser } from '../../../redux/selectors/household';
import { selectNotificationPermission } from '../../../redux/selectors/notifications';
import { reminderNoteStyles as styles } from '../PlanEditorScreen.styles';

function selectNoReminderReason(state: RootState): string | undefined {
  if (!selectUser(state)?.notifyPlans) {
    return 'Your plan reminders are off.';
  }
  return selectNotificationPermission(state) === 'granted'
    ? undefined
    : 'Allow notifications to get a reminder.';
}

export function ReminderNote() {
  const navigation = useNavigation();
  const noReminderReason = useAppSelector(selectNoReminderReason);
  return (
    <View style={styles.note}>
      <Icon icon={noReminderReason ? BellOff : Bell} color="textMuted" size={18} />
      <View style={styles.content}>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {noReminderReason ?? `We’ll remind you ${REMINDER_LEAD_TIME_MIN} minutes before.`}
        </Text>
        {noReminderReason !== undefined && (
          <TextLink label="Settings" onPress={() => navigation.navigate('Settings')} />
        )}
      </View>
    </View>
  );
}
