import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { NativeMapView } from '../NativeMapView';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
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

const REGION = { lat: 60, lng: 25, latDelta: 1, lngDelta: 2 };
const NATIVE_REGION = { latitude: 60, longitude: 25, latitudeDelta: 1, longitudeDelta: 2 };

function buildMap({ labels = [], ...props } = {}) {
  const markers = labels.map((label) => ({ key: label, label, position: REGION }));
  return (
    <NativeMapView initialRegion={REGION} markers={markers} onRegionChange={jest.fn()} {...props} />
  );
}

function getNativeMap() {
  return screen.UNSAFE_getByType(MapView);
}

function setScreenFocus(isFocused) {
  useIsFocused.mockReturnValue(isFocused);
  screen.rerender(buildMap());
}

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
});

it('reports a positive width across the antimeridian', () => {
  const onRegionChange = jest.fn();
  render(buildMap({ onRegionChange }));

  fireEvent(getNativeMap(), 'regionChangeComplete', { ...NATIVE_REGION, longitudeDelta: -358 });

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  fireEvent.press(getNativeMap(), {
    nativeEvent: { action: 'marker-press', coordinate: NATIVE_REGION },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('repeats a move that was requested before the map was ready', () => {
  const ref = createRef();
  render(buildMap({ ref }));
  ref.current.animateToRegion(REGION);
  MapView.prototype.animateToRegion.mockClear();

  fireEvent(getNativeMap(), 'mapReady');

  expect(MapView.prototype.animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 350);
});

it('stops tracking a marker’s view once it is drawn', () => {
  render(buildMap({ labels: ['A'] }));

  act(() => jest.advanceTimersByTime(500));

  expect(screen.UNSAFE_getByType('Marker')).toHaveProp('tracksViewChanges', false);
});

it('adds markers only after those that are already mounted', () => {
  render(buildMap({ labels: ['A', 'B', 'C'] }));
  screen.rerender(buildMap({ labels: ['C', 'A'] }));

  screen.rerender(buildMap({ labels: ['D', 'C', 'B', 'A'] }));

  const labels = screen.getAllByRole('button').map((marker) => marker.props['aria-label']);
  expect(labels).toEqual(['A', 'C', 'D', 'B']);
});

it('unmounts the map of an unfocused screen only on Android', () => {
  render(buildMap());

  setScreenFocus(false);

  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(
    Platform.select({ ios: 1, android: 0 }),
  );
});

it('restores the last region when the screen is focused again', () => {
  const pannedRegion = { ...NATIVE_REGION, latitude: 52 };
  render(buildMap());
  fireEvent(getNativeMap(), 'regionChangeComplete', pannedRegion);
  setScreenFocus(false);

  setScreenFocus(true);

  expect(getNativeMap().props.initialRegion).toEqual(pannedRegion);
});
