import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createDeferred } from '../../../test/fakes/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import type { LocationResult, MapViewProps } from '../../platform/types';
import { createDefaultPin } from '../../utils/homePin';
import { HomePinPicker } from './HomePinPicker';

const CENTER = { latitude: 45.5231, longitude: -122.6412 };

function ControlledPicker() {
  const [pin, setPin] = useState(createDefaultPin(0));
  return <HomePinPicker pin={pin} onChange={setPin} />;
}

async function renderPicker(
  location: LocationResult | Promise<LocationResult> = { status: 'denied' },
) {
  const MapView = jest.fn((_props: MapViewProps) => null);
  const { platform } = await renderScreen(ControlledPicker, {
    platform: { MapView, location: { getCurrentLocation: async () => location } },
  });
  return { platform, getMapProps: () => MapView.mock.lastCall![0] };
}

async function pasteCoordinates(text: string) {
  await pressControl('Paste coordinates');
  await fillField('Coordinates or Plus Code', text);
  await pressControl('Place pin');
}

test.each<[LocationResult, RegExp]>([
  [{ status: 'denied' }, /Location is off for Yardlight/],
  [{ status: 'timedOut' }, /took too long/],
  [{ status: 'unavailable' }, /Turn on its location services/],
  [{ status: 'found', coordinates: CENTER, accuracyM: 2000 }, /only approximate/],
  [{ status: 'found', coordinates: CENTER, accuracyM: 8 }, /Pin at 45.5231, -122.6412/],
])('describes location result %j', async (location, expectedText) => {
  await renderPicker(location);

  await pressControl('Use my location');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the system settings after a denial', async () => {
  const { platform } = await renderPicker();
  const openAppSettings = jest.spyOn(platform.links, 'openAppSettings');
  await pressControl('Use my location');

  await pressControl('Settings');

  expect(openAppSettings).toHaveBeenCalled();
});

test('asks to zoom in after a pan at a coarse zoom', async () => {
  const { getMapProps } = await renderPicker();

  act(() => getMapProps().onCameraChange({ center: CENTER, zoom: 10 }));

  expect(screen.getByText(/Zoom in until you can see your street/)).toBeOnTheScreen();
});

test('zooms the map by one level per press', async () => {
  const { getMapProps } = await renderPicker();
  const initialZoom = getMapProps().camera.zoom;

  await pressControl('Zoom in');

  expect(getMapProps().camera.zoom).toBe(initialZoom + 1);
});

test('keeps pasted coordinates when an earlier location request resolves', async () => {
  const location = createDeferred<LocationResult>();
  await renderPicker(location.promise);
  await pressControl('Use my location');
  await pasteCoordinates('52.5200, 13.4050');

  await act(async () => location.resolve({ status: 'found', coordinates: CENTER, accuracyM: 8 }));

  expect(screen.getByText('Pin at 52.5200, 13.4050')).toBeOnTheScreen();
});

test('names the cause of a rejected paste', async () => {
  await renderPicker();

  await pasteCoordinates('G9F5+6G Portland');

  expect(screen.getByRole('alert')).toHaveTextContent(/short Plus Code/);
});

test('places the pin from a Plus Code without a map', async () => {
  await renderScreen(ControlledPicker, { platform: { MapView: null } });

  await pasteCoordinates('84QVG9F5+6G');

  expect(screen.getByText('Pin at 45.5231, -122.6412')).toBeOnTheScreen();
});

test('does not suggest the map when there is none', async () => {
  await renderScreen(ControlledPicker, { platform: { MapView: null } });

  await pressControl('Use my location');

  expect(screen.getByText(/Allow it, or paste coordinates/)).toBeOnTheScreen();
});
