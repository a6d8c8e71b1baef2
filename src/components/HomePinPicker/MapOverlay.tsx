import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { LIGHT_COLORS } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { MAP_COLORS } from '../../constants/map';
import { computeScaleBar } from '../../utils/mapScale';
import { Text } from '../Text/Text';

/** The edge of the nearest distance band. */
const RING_RADIUS_M = 100;
const PIN_WIDTH = 38;
const PIN_HEIGHT = 52;

/** The pin, its ring and the scale bar. The tiles are light in both themes, and so is this. */
export function MapOverlay({ metersPerPoint }: { metersPerPoint: number }) {
  const scaleBar = computeScaleBar(metersPerPoint);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg aria-hidden width="100%" height="100%">
        <Circle
          cx="50%"
          cy="50%"
          r={RING_RADIUS_M / metersPerPoint}
          fill={LIGHT_COLORS.accent}
          fillOpacity={0.14}
          stroke={LIGHT_COLORS.accent}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      </Svg>
      <View
        accessible
        role="img"
        aria-label="Home pin, at the center of the map"
        style={styles.pin}
      >
        <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
          <Path
            d="M19 52C8 39 0 30 0 19a19 19 0 0 1 38 0c0 11-8 20-19 33z"
            fill={LIGHT_COLORS.primary}
          />
          <Circle cx={19} cy={19} r={7} fill={LIGHT_COLORS.onPrimary} />
        </Svg>
      </View>
      <View accessible role="img" aria-label={`Map scale: ${scaleBar.label}`} style={styles.scale}>
        <Text variant="badge" maxFontSizeMultiplier={1.3} style={styles.scaleLabel}>
          {scaleBar.label}
        </Text>
        <View style={[styles.scaleBar, { width: scaleBar.width }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  pin: { position: 'absolute', left: '50%', bottom: '50%', marginLeft: -PIN_WIDTH / 2 },
  scale: {
    position: 'absolute',
    right: GAP,
    bottom: GAP,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: 10,
    backgroundColor: MAP_COLORS.labelHalo,
  },
  scaleLabel: { color: MAP_COLORS.label },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: MAP_COLORS.label },
});
