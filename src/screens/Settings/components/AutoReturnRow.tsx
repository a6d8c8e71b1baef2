import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { useState } from 'react';
import { View } from 'react-native';
import { Footnote } from '../../../components/Footnote/Footnote';
import { IconButton } from '../../../components/IconButton/IconButton';
import { Row } from '../../../components/Row/Row';
import { Text } from '../../../components/Text/Text';
import { REMINDER_LEAD_TIME_MIN } from '../../../constants/durations';
import { useTheme } from '../../../hooks/useTheme';
import { INPUT_LIMITS } from '../../../types/limits.generated';
import { formatCount } from '../../../utils/text';
import { autoReturnRowStyles as styles } from '../SettingsScreen.styles';
import { SettingSheet } from './SettingSheet';

const { minimum: MIN_MINUTES, maximum: MAX_MINUTES } = INPUT_LIMITS.UpdateUserRequest.autoReturnMin;
const STEP_MINUTES = 5;

export function AutoReturnRow({ autoReturnMin }: { autoReturnMin: number }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={TimerReset}
        title="Auto-return"
        value={`${autoReturnMin} min`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AutoReturnSheet initialMinutes={autoReturnMin} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function AutoReturnSheet({ initialMinutes, onClose }: { initialMinutes: number; onClose(): void }) {
  const { colors } = useTheme();
  const [minutes, setMinutes] = useState(initialMinutes);
  return (
    <SettingSheet
      title="Auto-return"
      message={`If nobody taps “Bring in”, a dog that you let out is marked inside after this long, so neighbors aren’t left waiting. We ask “Still out?” ${REMINDER_LEAD_TIME_MIN} minutes before.`}
      changes={{ autoReturnMin: minutes }}
      onClose={onClose}
    >
      <View style={styles.stepper}>
        <IconButton
          variant="muted"
          icon={Minus}
          accessibilityLabel="Shorter"
          disabled={minutes <= MIN_MINUTES}
          onPress={() => setMinutes(Math.max(MIN_MINUTES, minutes - STEP_MINUTES))}
        />
        <Text aria-live="polite" variant="timer">{`${minutes} min`}</Text>
        <IconButton
          variant="muted"
          icon={Plus}
          accessibilityLabel="Longer"
          disabled={minutes >= MAX_MINUTES}
          onPress={() => setMinutes(Math.min(MAX_MINUTES, minutes + STEP_MINUTES))}
        />
      </View>
      <View>
        <Slider
          accessibilityLabel="Auto-return time"
          aria-valuemin={MIN_MINUTES}
          aria-valuemax={MAX_MINUTES}
          aria-valuenow={minutes}
          accessibilityValue={{ text: formatCount(minutes, 'minute') }}
          minimumValue={MIN_MINUTES}
          maximumValue={MAX_MINUTES}
          step={STEP_MINUTES}
          value={minutes}
          onValueChange={setMinutes}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <View aria-hidden style={styles.scale}>
          <Footnote>{MIN_MINUTES} min</Footnote>
          <Footnote>{MAX_MINUTES} min</Footnote>
        </View>
      </View>
    </SettingSheet>
  );
}
