import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '../IconButton/IconButton';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      accessibilityLabel="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
