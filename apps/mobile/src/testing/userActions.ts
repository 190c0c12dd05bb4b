import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import { advanceTime } from './renderRoute';

/** Presses a control, then lets the resulting requests and navigation finish. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of the input labelled `label`. */
export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
