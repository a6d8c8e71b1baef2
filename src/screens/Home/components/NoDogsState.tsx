import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { OfflineBanner } from '../../../components/OfflineBanner/OfflineBanner';

export function NoDogsState() {
  const navigation = useNavigation();
  return (
    <>
      <OfflineBanner />
      <EmptyState
        title="No dogs yet – add your first dog"
        action={{ label: 'Add a dog', icon: Plus, onPress: () => navigation.navigate('DogEditor') }}
      />
    </>
  );
}
