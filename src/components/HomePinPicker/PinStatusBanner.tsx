import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { formatCoordinates, getPinStatus, type HomePin } from '../../utils/homePin';
import { Banner } from '../Banner/Banner';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

/** Says where the pin is, or why it cannot be confirmed. */
export function PinStatusBanner({ pin }: { pin: HomePin }) {
  const { MapView, links } = usePlatform();
  const alternative = MapView ? 'move the map' : 'paste coordinates';
  switch (getPinStatus(pin)) {
    case 'unplaced':
      return (
        <Banner
          tone="neutral"
          icon={MapPin}
          message={`To place the pin, use your location or ${alternative}.`}
        />
      );
    case 'approximate':
      return (
        <Banner
          tone="warning"
          icon={CircleDashed}
          message={`That’s only approximate. Allow precise location, or ${alternative}.`}
          action={{ label: 'Settings', onPress: links.openAppSettings }}
        />
      );
    case 'tooCoarse':
      return (
        <Banner
          tone="warning"
          icon={ZoomIn}
          message="Zoom in until you can see your street, or paste coordinates."
        />
      );
    case 'valid':
      return (
        <View style={styles.confirmation}>
          <Icon icon={CircleCheck} color="primary" size={18} />
          <Text aria-live="polite" variant="label" color="primary" style={styles.coordinates}>
            Pin at {formatCoordinates(pin.camera.center)}
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  confirmation: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  coordinates: { flexShrink: 1 },
});
