import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../../components/Text/Text';
import { MAP_COLORS } from '../../../constants/map';

/** Fills its parent, and shows the credit that OpenStreetMap's license requires on the map. */
export function MapFrame({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  return (
    <View testID="map" onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.frame]}>
      {children}
      <Text maxFontSizeMultiplier={1.3} style={styles.attribution}>
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: MAP_COLORS.land },
  attribution: { position: 'absolute', top: 4, left: 16, fontSize: 10, color: MAP_COLORS.label },
});
