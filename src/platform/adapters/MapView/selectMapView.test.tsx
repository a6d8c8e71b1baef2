import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { selectMapView } from './selectMapView';

const mockMap = { animateToRegion: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View testID="nativeMap" {...props} />;
  }
  return { __esModule: true, default: MockMapView, LocalTile: 'LocalTile', UrlTile: 'UrlTile' };
});
NativeModules.SettingsManager = {
  getConstants: () => ({ settings: { BundleURL: 'file:///Yardlight.app/' } }),
};

const HOME_CAMERA = { center: { latitude: 45.5231, longitude: -122.6412 }, zoom: 16 };
const MOVED_CAMERA = { center: { latitude: 45.524, longitude: -122.64 }, zoom: 17 };
/** MOVED_CAMERA in a view that is one tile wide. */
const MOVED_REGION = { ...MOVED_CAMERA.center, longitudeDelta: 360 / 2 ** 17 };
const onCameraChange = jest.fn();

function createMapElement(camera) {
  const MapView = selectMapView(true);
  return <MapView camera={camera} onCameraChange={onCameraChange} />;
}

function renderMap(os) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  render(createMapElement(HOME_CAMERA));
}

async function emitMapEvent(eventName, ...eventArguments) {
  await act(async () => fireEvent(screen.getByTestId('nativeMap'), eventName, ...eventArguments));
}

test.each(['ios', 'android'])('credits OpenStreetMap on %s', os => {
  renderMap(os);

  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
});

describe('iOS', () => {
  beforeEach(() => {
    renderMap('ios');
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 256 } } });
  });

  test('needs no Maps API key', () => {
    expect(selectMapView(false)).not.toBeNull();
  });

  test('replaces the base map with the tiles in the app bundle', () => {
    expect(screen.UNSAFE_getByType('UrlTile').props).toMatchObject({
      urlTemplate: 'file:///Yardlight.app/tiles/{z}/{x}/{y}.png',
      shouldReplaceMapContent: true,
    });
  });

  test('reports the region after a gesture as a camera', async () => {
    await emitMapEvent('regionChangeComplete', MOVED_REGION);

    expect(onCameraChange).toHaveBeenCalledWith(MOVED_CAMERA);
  });

  test('moves to a new camera', () => {
    screen.rerender(createMapElement(MOVED_CAMERA));

    expect(mockMap.animateToRegion.mock.lastCall[0]).toMatchObject(MOVED_REGION);
  });

  test('does not report its own move, even when MapKit rounds it', async () => {
    screen.rerender(createMapElement(MOVED_CAMERA));

    await emitMapEvent('regionChangeComplete', { ...MOVED_REGION, latitude: 45.524001 });

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  test('does not move to the camera that it reported', async () => {
    await emitMapEvent('regionChangeComplete', MOVED_REGION);

    screen.rerender(createMapElement(MOVED_CAMERA));

    expect(mockMap.animateToRegion).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  beforeEach(() => {
    renderMap('android');
    mockMap.getCamera.mockResolvedValue({ ...MOVED_CAMERA, heading: 0, pitch: 0 });
  });

  test('has no map without a Maps API key', () => {
    expect(selectMapView(false)).toBeNull();
  });

  test('replaces the base map with the tiles in the assets', () => {
    expect(screen.getByTestId('nativeMap').props.mapType).toBe('none');
    expect(screen.UNSAFE_getByType('LocalTile').props.useAssets).toBe(true);
  });

  test('reports the camera after a gesture', async () => {
    await emitMapEvent('regionChangeComplete', MOVED_REGION, { isGesture: true });

    expect(onCameraChange).toHaveBeenCalledWith(MOVED_CAMERA);
  });

  test('does not report a move without a gesture', async () => {
    await emitMapEvent('regionChangeComplete', MOVED_REGION, { isGesture: false });

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  test('ignores a gesture whose camera cannot be read', async () => {
    mockMap.getCamera.mockRejectedValue(new Error('MapView not found'));

    await emitMapEvent('regionChangeComplete', MOVED_REGION, { isGesture: true });

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  test('defers a new camera until the map is ready', async () => {
    screen.rerender(createMapElement(MOVED_CAMERA));
    expect(mockMap.setCamera).not.toHaveBeenCalled();

    await emitMapEvent('mapReady');

    expect(mockMap.setCamera.mock.lastCall[0]).toMatchObject(MOVED_CAMERA);
  });
});
