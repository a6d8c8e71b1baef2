import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Row } from '../../../components/Row/Row';
import type { ThemeColors } from '../../../constants/colors';
import { CARD_PADDING, RADIUS } from '../../../constants/layout';
import { useStyles } from '../../../hooks/useTheme';
import { formatMeters } from '../../../utils/distanceBand';

/** Two example alerts. Decorative: the text below it says the same. */
export function AlertIllustration() {
  const styles = useStyles(createStyles);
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

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    frame: {
      gap: 10,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 22,
      borderRadius: RADIUS.statusCard,
      backgroundColor: colors.primaryContainer,
    },
    alert: { width: '88%', paddingVertical: 0 },
    firstAlert: { transform: [{ rotate: '-2deg' }] },
    secondAlert: { alignSelf: 'flex-end', transform: [{ rotate: '1.5deg' }] },
  });
