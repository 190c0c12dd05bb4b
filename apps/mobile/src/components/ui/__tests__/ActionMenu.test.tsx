import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ActionMenuHost, showActionMenu } from '../ActionMenu';
import { Text } from '../Text';

function renderOpenMenu(onPress = jest.fn()) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ActionMenuHost>
        <Text>Screen content</Text>
      </ActionMenuHost>
    </SafeAreaInsetsContext>,
  );
  act(() =>
    showActionMenu({ title: 'Options', actions: [{ label: 'Report', icon: 'flag', onPress }] }),
  );
}

it('hides the screen from screen readers while it is open', () => {
  renderOpenMenu();

  expect(screen.queryByText('Screen content')).toBeNull();
});

it('closes and runs the pressed action', () => {
  const onPress = jest.fn();
  renderOpenMenu(onPress);

  fireEvent.press(screen.getByRole('button', { name: 'Report' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Options')).toBeNull();
});

if (Platform.OS === 'android') {
  it('closes on the back action', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderOpenMenu();
    const [, pressBack] = addListener.mock.lastCall;

    act(() => void pressBack());

    expect(screen.queryByText('Options')).toBeNull();
  });
}
