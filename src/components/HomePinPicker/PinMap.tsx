import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS } from '../../constants/layout';
import { MAP_COLORS, MAX_ZOOM, MIN_ZOOM } from '../../constants/map';
import type { MapViewProps } from '../../platform/types';
import { zoomCamera } from '../../utils/homePin';
import { computeMetersPerPoint } from '../../utils/webMercator';
import { IconButton } from '../IconButton/IconButton';
import { MapOverlay } from './MapOverlay';

interface PinMapProps extends MapViewProps {
  MapView: ComponentType<MapViewProps>;
}

/**
 * The map under a fixed center pin. The native map takes a pan from the enclosing scroll view
 * by itself, provided that no view here handles the touch.
 */
export function PinMap({ MapView, camera, onCameraChange }: PinMapProps) {
  return (
    <View style={styles.frame}>
      <MapView camera={camera} onCameraChange={onCameraChange} />
      <MapOverlay metersPerPoint={computeMetersPerPoint(camera)} />
      <View style={styles.zoomButtons}>
        <IconButton
          icon={Plus}
          accessibilityLabel="Zoom in"
          disabled={camera.zoom >= MAX_ZOOM}
          onPress={() => onCameraChange(zoomCamera(camera, 1))}
        />
        <IconButton
          icon={Minus}
          accessibilityLabel="Zoom out"
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => onCameraChange(zoomCamera(camera, -1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 350 / 250,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: MAP_COLORS.land,
  },
  zoomButtons: { position: 'absolute', right: GAP, bottom: 54, gap: 8, pointerEvents: 'box-none' },
});
