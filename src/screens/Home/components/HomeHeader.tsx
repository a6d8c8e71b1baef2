import { MessagesButton } from '../../../components/Header/MessagesButton';
import { SettingsButton } from '../../../components/Header/SettingsButton';
import { TabHeader } from '../../../components/Header/TabHeader';
import { useAppSelector } from '../../../redux/hooks';
import { selectUser } from '../../../redux/selectors/household';
import { getGreeting } from '../../../utils/greeting';
import { useTimedSelector } from '../useTimedSelector';

export function HomeHeader() {
  const greeting = useTimedSelector((_state, now) => getGreeting(now));
  const displayName = useAppSelector(state => selectUser(state)?.displayName);
  return (
    <TabHeader caption={greeting} title={displayName ?? 'Home'}>
      <MessagesButton />
      <SettingsButton />
    </TabHeader>
  );
}
