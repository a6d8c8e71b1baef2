import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { Card } from '../Card/Card';
import { Row } from '../Row/Row';
import { AddCircleButtons } from './AddCircleButtons';

export function JoinCircleCard() {
  return (
    <Card style={styles.card}>
      <Row
        icon={UsersRound}
        title="Join or create a neighbor circle"
        subtitle="See when the dogs next door are out."
      />
      <AddCircleButtons />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 4 },
});
