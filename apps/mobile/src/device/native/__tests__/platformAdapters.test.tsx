import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { getApiUrl, isMapAvailable } from '../buildConfig';
import { AndroidDatePicker, IosDatePicker } from '../datePickers';
import { openDirections } from '../directions';
import { location } from '../location';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-location');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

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

describe('location', () => {
  it('requests the accuracy that the platform reaches promptly', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: {} });

    await location.getCurrentPosition();

    expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(
      Platform.select({ ios: Location.Accuracy.Balanced, android: Location.Accuracy.High }),
    );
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
