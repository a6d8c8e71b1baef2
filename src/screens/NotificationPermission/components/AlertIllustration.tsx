import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Row } from '../../../components/Row/Row';
import { useStyles } from '../../../hooks/useTheme';
import { formatMeters } from '../../../utils/distanceBand';
import { createAlertIllustrationStyles } from '../NotificationPermissionScreen.styles';

/** Two example alerts. Decorative: the text below it says the same. */
export function AlertIllustration() {
  const styles = useStyles(createAlertIllustrationStyles);
  return (
    <View aria-hidden style={styles.frame}>
      <Card style={[styles.alert, styles.firstAlert]}>
        <Row
          leading={<DogAvatar dog={{ earShape: 'pointed', coat: 'black' }} size={40} />}
          title="Nearby dog out"
          subtitle={`Under ${formatMeters(100)} away`}
        />
      </Card>
      <Card style={[styles.alert, styles.secondAlert]}>
        <Row
          leading={<DogAvatar dog={{ earShape: 'floppy', coat: 'golden' }} size={40} />}
          title="All clear"
          subtitle="It’s your dog’s turn"
        />
      </Card>
    </View>
  );
}
