import { useEffect, useEffectEvent, useRef } from 'react';
import { projectCoordinates } from '../../../utils/webMercator';
import type { MapCamera, MapViewProps } from '../../types';

// A native map rounds the camera that it is given.
const CENTER_TOLERANCE_POINTS = 1;
const ZOOM_TOLERANCE = 0.02;

function areCamerasEqual(first: MapCamera, second: MapCamera): boolean {
  const firstPoint = projectCoordinates(first.center, first.zoom);
  const secondPoint = projectCoordinates(second.center, first.zoom);
  const distance = Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
  return distance < CENTER_TOLERANCE_POINTS && Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE;
}

/**
 * Calls moveMap when the camera prop differs from the map, and returns the function that reports
 * the map's camera. Neither is echoed back: that would interrupt a gesture or shift a pasted pin.
 */
export function useCameraSync(
  { camera, onCameraChange }: MapViewProps,
  isMapReady: boolean,
  moveMap: (camera: MapCamera) => void,
): (camera: MapCamera) => void {
  const displayedCamera = useRef(camera);
  const applyCamera = useEffectEvent(moveMap);

  useEffect(() => {
    if (isMapReady && !areCamerasEqual(camera, displayedCamera.current)) {
      displayedCamera.current = camera;
      applyCamera(camera);
    }
  }, [camera, isMapReady]);

  return reportedCamera => {
    if (!areCamerasEqual(reportedCamera, displayedCamera.current)) {
      displayedCamera.current = reportedCamera;
      onCameraChange(reportedCamera);
    }
  };
}
