import { render, screen } from '@testing-library/react-native';

import { Button } from '../Button';

describe('after loading', () => {
  beforeEach(() => {
    render(<Button label="Save" isLoading />);
    screen.rerender(<Button label="Save" />);
  });

  it('states that it is enabled', () => {
    expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
  });

  it('has its text as an explicit label', () => {
    expect(screen.getByLabelText('Save')).toBeVisible();
  });
});
