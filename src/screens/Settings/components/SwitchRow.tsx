import type { LucideIcon } from 'lucide-react-native';
import { Switch, View } from 'react-native';
import { Row } from '../../../components/Row/Row';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useTheme } from '../../../hooks/useTheme';
import { switchRowStyles as styles } from '../SettingsScreen.styles';

interface SwitchRowProps {
  icon?: LucideIcon;
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Pressing the title also toggles the switch. A screen reader stops only at the switch. */
export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Touchable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.title}
      >
        <Row icon={icon} title={title} />
      </Touchable>
      <Switch
        accessibilityLabel={title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.switchThumb}
        style={styles.switch}
      />
    </View>
  );
}
