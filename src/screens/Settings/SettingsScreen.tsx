import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { StackHeader } from '../../components/Header/StackHeader';
import { InitialAvatar } from '../../components/InitialAvatar/InitialAvatar';
import { ListCard } from '../../components/ListCard/ListCard';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SignOutButton } from '../../components/SignOutButton/SignOutButton';
import { useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/selectors/household';
import { AppearanceRow } from './components/AppearanceRow';
import { AutoReturnRow } from './components/AutoReturnRow';
import { DeleteAccountButton } from './components/DeleteAccountButton';
import { NotificationSection } from './components/NotificationSection';
import { styles } from './SettingsScreen.styles';

export function SettingsScreen() {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  if (!user) {
    return null;
  }
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <OfflineBanner />
      <ListCard>
        <Row
          leading={<InitialAvatar name={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
      <NotificationSection user={user} />
      <SectionHeader title="General" variant="overline" />
      <ListCard>
        <AutoReturnRow autoReturnMin={user.autoReturnMin} />
        <AppearanceRow />
        <Row
          icon={KeyRound}
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <View style={styles.accountButtons}>
        <SignOutButton />
        <DeleteAccountButton />
      </View>
    </Screen>
  );
}
