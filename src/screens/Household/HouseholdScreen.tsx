import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { SettingsButton } from '../../components/Header/SettingsButton';
import { TabHeader } from '../../components/Header/TabHeader';
import { ListCard } from '../../components/ListCard/ListCard';
import { OfflineBanner } from '../../components/OfflineBanner/OfflineBanner';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { SyncRefreshControl } from '../../components/SyncRefreshControl/SyncRefreshControl';
import { useAppSelector } from '../../redux/hooks';
import { selectHousehold, selectIsAdmin } from '../../redux/selectors/household';
import { ArchivedDogSection } from './components/ArchivedDogSection';
import { DeleteHouseholdRow } from './components/DeleteHouseholdRow';
import { DogSection } from './components/DogSection';
import { InviteSection } from './components/InviteSection';
import { LeaveHouseholdRow } from './components/LeaveHouseholdRow';
import { MemberSection } from './components/MemberSection';
import { RegenerateCodeRow } from './components/RegenerateCodeRow';

export function HouseholdScreen() {
  const navigation = useNavigation();
  const household = useAppSelector(selectHousehold);
  const isAdmin = useAppSelector(selectIsAdmin);
  if (!household) {
    return null;
  }
  return (
    <Screen
      header={
        <TabHeader caption="Household" title={household.name}>
          <SettingsButton />
        </TabHeader>
      }
      refreshControl={<SyncRefreshControl />}
    >
      <OfflineBanner />
      <DogSection />
      <MemberSection householdId={household.id} />
      <InviteSection household={household} />
      <ListCard>
        <Row icon={ChartColumn} title="Activity" onPress={() => navigation.navigate('Activity')} />
        <Row
          icon={isAdmin ? MapPin : Pencil}
          title={isAdmin ? 'Name and home pin' : 'Household name'}
          onPress={() => navigation.navigate('HouseholdEditor')}
        />
        {isAdmin && <RegenerateCodeRow householdId={household.id} />}
      </ListCard>
      <ArchivedDogSection />
      <ListCard>
        <LeaveHouseholdRow household={household} />
        {isAdmin && <DeleteHouseholdRow household={household} />}
      </ListCard>
    </Screen>
  );
}
