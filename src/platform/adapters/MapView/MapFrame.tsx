import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../../components/Text/Text';
import { GAP } from '../../../constants/layout';
import { MAP_COLORS } from '../../../constants/map';

/** Fills its parent, and shows the credit that OpenStreetMap's license requires on the map. */
export function MapFrame({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  return (
    <View testID="map" onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.frame]}>
      {children}
      <View style={styles.attribution}>
        <Text maxFontSizeMultiplier={1.3} style={styles.attributionText}>
          © OpenStreetMap contributors
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: MAP_COLORS.land },
  attribution: {
    position: 'absolute',
    top: GAP,
    left: GAP,
    paddingHorizontal: 6,
    borderRadius: 8,
    backgroundColor: MAP_COLORS.labelHalo,
    pointerEvents: 'none',
  },
  attributionText: { fontSize: 10, lineHeight: 16, color: MAP_COLORS.label },
});
