import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { DeviceMap } from '@/adapters/DeviceMap';
import { createMapAdapter } from '@/adapters/map';

import { renderComponent } from '../support/renderComponent';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  class MockMapView extends jest.requireActual('react').Component {
    render() {
      return this.props.children;
    }
  }
  MockMapView.prototype.fitToCoordinates = jest.fn();
  return { __esModule: true, default: MockMapView, Marker: 'Marker' };
});

const { fitToCoordinates } = MapView.prototype;
const coordinates = { lat: -26.2, lng: 28.06 };
const markers = [{ id: 'jeppe', coordinates, label: 'Jeppe', icon: 'police-badge' }];

function createMap(props) {
  return <DeviceMap label="Map" focusPoints={[{ ...coordinates }]} markers={markers} {...props} />;
}

function emitMapEvent(name, event) {
  fireEvent(screen.UNSAFE_getByType(MapView), name, event);
}

function renderReadyMap(props) {
  renderComponent(createMap(props));
  emitMapEvent('mapReady');
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { height: 400 } } });
}

test('without a key, Android shows a notice and never mounts the native map', () => {
  Constants.expoConfig.extra.hasAndroidMapKey = false;
  const map = createMapAdapter();

  renderComponent(<map.View label="Map" focusPoints={[]} markers={[]} />);

  expect(map.isAvailable).toBe(Platform.OS === 'ios');
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(map.isAvailable ? 1 : 0);
  expect(screen.queryAllByText(/map is not available/)).toHaveLength(map.isAvailable ? 0 : 1);
});

test('with a key, the map is available', () => {
  Constants.expoConfig.extra.hasAndroidMapKey = true;

  expect(createMapAdapter()).toEqual({ isAvailable: true, View: DeviceMap });
});

test('the camera is not fitted before the map has a size', () => {
  renderComponent(createMap());

  emitMapEvent('mapReady');

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

test('a render with equal focus points does not undo the user’s panning', () => {
  renderReadyMap();

  screen.rerender(createMap());

  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('a new focusKey fits the camera again', () => {
  renderReadyMap({ focusKey: 1 });

  screen.rerender(createMap({ focusKey: 2 }));

  expect(fitToCoordinates).toHaveBeenCalledTimes(2);
});

test.each(['press', 'poiClick'])('a %s event reports its coordinates', (eventName) => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  emitMapEvent(eventName, { nativeEvent: { coordinate: { latitude: -33.9, longitude: 18.4 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: -33.9, lng: 18.4 });
});

test('a tap on a marker reports its id', () => {
  const onMarkerPress = jest.fn();
  renderReadyMap({ onMarkerPress });

  fireEvent.press(screen.getByLabelText('Jeppe'));

  expect(onMarkerPress).toHaveBeenCalledWith('jeppe');
});
