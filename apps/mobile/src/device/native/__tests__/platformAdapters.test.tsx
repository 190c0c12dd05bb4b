import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';
import MapView from 'react-native-maps';

import { getApiUrl, isMapAvailable } from '../buildConfig';
import { AndroidDatePicker, IosDatePicker } from '../datePickers';
import { openDirections } from '../directions';
import { NativeMapView } from '../NativeMapView';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-maps', () => {
  class MockMapView extends jest.requireActual('react').Component {
    render() {
      return this.props.children;
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MockMapView, Marker: 'Marker' };
});
jest.useFakeTimers();

describe('build configuration', () => {
  it.each([
    [{ extra: { apiUrl: 'https://api.example.com/' } }, 'https://api.example.com'],
    [{ hostUri: '192.168.1.20:8081' }, 'http://192.168.1.20:8000'],
  ])('derives the API address from %j', (expoConfig, expectedUrl) => {
    Constants.expoConfig = expoConfig;

    expect(getApiUrl()).toBe(expectedUrl);
  });

  it('has a map without a Maps key only on iOS', () => {
    Constants.expoConfig = { extra: { hasMapsKey: false } };

    expect(isMapAvailable()).toBe(Platform.select({ ios: true, android: false }));
  });
});

describe('directions', () => {
  it('opens the platform’s maps app with the name as plain text', async () => {
    await openDirections({ name: 'Tea & Co (Kallio)', lat: 60.18, lng: 24.95 });

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=60.18,24.95',
        android: 'geo:60.18,24.95?q=60.18,24.95(Tea%20%26%20Co%20Kallio)',
      }),
    );
  });
});

describe('date pickers', () => {
  const dates = { value: '2027-01-08', maximumDate: '2027-01-08' };
  const lateEvening = new Date(2027, 0, 6, 23, 30);

  it('selects the local date of the Android dialog', () => {
    const onSelect = jest.fn();
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, lateEvening),
    );

    render(<AndroidDatePicker {...dates} onSelect={onSelect} />);

    expect(onSelect.mock.calls).toEqual([['2027-01-06']]);
  });

  it('selects the local date of the iOS calendar on Done', () => {
    const onSelect = jest.fn();
    render(<IosDatePicker {...dates} onSelect={onSelect} />);
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, lateEvening);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['2027-01-06']]);
  });
});

describe('map view', () => {
  const region = { lat: 60, lng: 25, latDelta: 1, lngDelta: 2 };
  const nativeRegion = { latitude: 60, longitude: 25, latitudeDelta: 1, longitudeDelta: 2 };

  function renderMap(props) {
    render(<NativeMapView initialRegion={region} markers={[]} userPosition={null} {...props} />);
    return screen.UNSAFE_getByType(MapView).props;
  }

  it('reports a positive width across the antimeridian', () => {
    const onRegionChange = jest.fn();

    renderMap({ onRegionChange }).onRegionChangeComplete({ ...nativeRegion, longitudeDelta: -358 });

    expect(onRegionChange).toHaveBeenCalledWith(region);
  });

  it('does not report a press on a marker as a press on the map', () => {
    const onPress = jest.fn();

    renderMap({ onPress }).onPress({
      nativeEvent: { action: 'marker-press', coordinate: nativeRegion },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('repeats a move that was requested before the map was ready', () => {
    const ref = createRef();
    const { onMapReady } = renderMap({ ref });
    ref.current.animateToRegion(region);
    MapView.prototype.animateToRegion.mockClear();

    onMapReady();

    expect(MapView.prototype.animateToRegion).toHaveBeenCalledWith(nativeRegion, 350);
  });

  it('stops tracking a marker’s view once it is drawn', () => {
    renderMap({ markers: [{ key: 'cafe-1', position: region, label: 'Café Aurora' }] });

    act(() => jest.advanceTimersByTime(500));

    expect(screen.UNSAFE_getByType('Marker')).toHaveProp('tracksViewChanges', false);
  });
});
