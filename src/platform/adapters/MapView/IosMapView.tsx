import { useRef, useState } from 'react';
import { Settings, StyleSheet } from 'react-native';
import NativeMapView, { UrlTile, type Region } from 'react-native-maps';
import { MAX_ZOOM, TILE_PIXEL_SIZE, TILE_SIZE } from '../../../constants/map';
import { computeWorldSize } from '../../../utils/webMercator';
import type { MapCamera, MapViewProps } from '../../types';
import { MapFrame } from './MapFrame';
import { useCameraSync } from './useCameraSync';

/** MapKit has no zoom level, so the zoom becomes the span of longitude across the view's width. */
function convertCamera({ center, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = 360 * Math.min(width / computeWorldSize(zoom), 1);
  // MapKit fits both spans into the view; a negligible latitude span leaves it to the longitude.
  return { ...center, longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

function convertRegion({ latitude, longitude, longitudeDelta }: Region, width: number): MapCamera {
  const worldSize = (width * 360) / longitudeDelta;
  return { center: { latitude, longitude }, zoom: Math.log2(worldSize / TILE_SIZE) };
}

export function IosMapView(props: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const [width, setWidth] = useState(0);
  const reportCamera = useCameraSync(props, width > 0, camera =>
    mapRef.current?.animateToRegion(convertCamera(camera, width), 0),
  );

  return (
    <MapFrame onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <NativeMapView
          ref={mapRef}
          initialRegion={convertCamera(props.camera, width)}
          rotateEnabled={false}
          pitchEnabled={false}
          onRegionChangeComplete={region => reportCamera(convertRegion(region, width))}
          style={StyleSheet.absoluteFill}
        >
          {/* LocalTile has no maximumNativeZ, and MapKit requests higher levels on dense screens. */}
          <UrlTile
            urlTemplate={`${Settings.get('BundleURL')}tiles/{z}/{x}/{y}.png`}
            tileSize={TILE_PIXEL_SIZE}
            maximumNativeZ={MAX_ZOOM}
            shouldReplaceMapContent
          />
        </NativeMapView>
      )}
    </MapFrame>
  );
}
