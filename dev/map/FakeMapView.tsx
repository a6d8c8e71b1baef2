import { useEffect, useRef, useState, type CSSProperties, type PointerEvent } from 'react';
import { MAX_ZOOM, MIN_ZOOM, TILE_SIZE } from '../../src/constants/map';
import { MapFrame } from '../../src/platform/adapters/MapView/MapFrame';
import type { MapCamera, MapViewProps } from '../../src/platform/types';
import { projectCoordinates, unprojectPoint, type MapPoint } from '../../src/utils/webMercator';

interface Drag {
  start: MapPoint;
  current: MapPoint;
}

const ZOOM_PER_WHEEL_PIXEL = 1 / 200;
/** Tiles around the center tile: at least 362 points in each direction, more than a phone shows. */
const TILE_OFFSETS = [0, -1, 1, -2, 2];

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};

function panCamera({ center, zoom }: MapCamera, { start, current }: Drag): MapCamera {
  const { x, y } = projectCoordinates(center, zoom);
  const point = { x: x + start.x - current.x, y: y + start.y - current.y };
  return { center: unprojectPoint(point, zoom), zoom };
}

function listTiles({ center, zoom }: MapCamera): { key: string; style: CSSProperties }[] {
  const tileZoom = Math.min(Math.round(zoom), MAX_ZOOM);
  const columnCount = 2 ** tileZoom;
  const size = TILE_SIZE * 2 ** (zoom - tileZoom);
  const origin = projectCoordinates(center, zoom);
  return TILE_OFFSETS.flatMap(offsetX =>
    TILE_OFFSETS.map(offsetY => {
      const x = Math.floor(origin.x / size) + offsetX;
      const y = Math.floor(origin.y / size) + offsetY;
      const style: CSSProperties = {
        position: 'absolute',
        left: `calc(50% + ${Math.floor(x * size - origin.x)}px)`,
        top: `calc(50% + ${Math.floor(y * size - origin.y)}px)`,
        width: Math.ceil(size),
        height: Math.ceil(size),
        background: `url(/tiles/${tileZoom}/${(x + columnCount) % columnCount}/${y}.png) 0 / cover`,
      };
      return { key: `${tileZoom}/${x}/${y}`, style };
    }),
  );
}

function getPointerPosition(event: PointerEvent): MapPoint {
  return { x: event.clientX, y: event.clientY };
}

/** Pans by drag and zooms by wheel over the tiles that createTilePlugin serves. */
export function FakeMapView({ camera, onCameraChange }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [drag, setDrag] = useState<Drag | null>(null);

  // React's onWheel listener is passive, so it cannot keep the screen from scrolling.
  useEffect(() => {
    const container = containerRef.current;
    function handleWheel(event: WheelEvent) {
      event.preventDefault();
      const zoom = camera.zoom - event.deltaY * ZOOM_PER_WHEEL_PIXEL;
      onCameraChange({ ...camera, zoom: Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM) });
    }
    container?.addEventListener('wheel', handleWheel, { passive: false });
    return () => container?.removeEventListener('wheel', handleWheel);
  }, [camera, onCameraChange]);

  function startDrag(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ start: getPointerPosition(event), current: getPointerPosition(event) });
  }

  function endDrag(event: PointerEvent) {
    const current = getPointerPosition(event);
    if (drag && (current.x !== drag.start.x || current.y !== drag.start.y)) {
      onCameraChange(panCamera(camera, { ...drag, current }));
    }
    setDrag(null);
  }

  return (
    <MapFrame>
      <div
        ref={containerRef}
        style={CONTAINER_STYLE}
        onPointerDown={startDrag}
        onPointerMove={event => drag && setDrag({ ...drag, current: getPointerPosition(event) })}
        onPointerUp={endDrag}
        onPointerCancel={() => setDrag(null)}
      >
        {listTiles(drag ? panCamera(camera, drag) : camera).map(({ key, style }) => (
          <div key={key} style={style} />
        ))}
      </div>
    </MapFrame>
  );
}
