import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, {
  LocalTile,
  type Camera,
  type Details,
  type Region,
} from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM, TILE_PIXEL_SIZE } from '../../../constants/map';
import type { MapCamera, MapViewProps } from '../../types';
import { MapFrame } from './MapFrame';
import { useCameraSync } from './useCameraSync';

function convertCamera(camera: MapCamera): Camera {
  return { ...camera, heading: 0, pitch: 0 };
}

export function AndroidMapView(props: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [initialCamera] = useState(() => convertCamera(props.camera));
  const reportCamera = useCameraSync(props, isMapReady, camera =>
    mapRef.current?.setCamera(convertCamera(camera)),
  );

  // The region's latitude is the mean of its edges, which is not the latitude under the pin.
  function handleRegionChange(_region: Region, { isGesture }: Details) {
    if (isGesture) {
      mapRef.current?.getCamera().then(
        ({ center, zoom = props.camera.zoom }) => reportCamera({ center, zoom }),
        // getCamera rejects when the map has been unmounted since the gesture.
        () => {},
      );
    }
  }

  return (
    <MapFrame>
      <NativeMapView
        ref={mapRef}
        mapType="none"
        initialCamera={initialCamera}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={handleRegionChange}
        style={StyleSheet.absoluteFill}
      >
        <LocalTile useAssets pathTemplate="{z}/{x}/{y}.png" tileSize={TILE_PIXEL_SIZE} />
      </NativeMapView>
    </MapFrame>
  );
}
